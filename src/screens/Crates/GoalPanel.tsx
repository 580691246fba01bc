import {StyleSheet, View} from 'react-native';
import {Artwork} from '../../components/Artwork';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {layout} from '../../styles/layout';
import {brandColors, radius, spacing} from '../../styles/tokens';

interface Props {
    title: string;
    imageName: string;
    value: number;
    maximum: number;
    status: string;
    footnote?: string;
}

/** Progress toward a quest or a reward, on the reveal's purple. */
export function GoalPanel({title, imageName, value, maximum, status, footnote}: Props) {
    return (
        <View style={[layout.row, styles.panel]}>
            <Artwork name={imageName} size={36} />
            <View style={styles.details}>
                <View style={layout.row}>
                    <Text variant="subheading" tone="white" style={layout.fill}>
                        {title}
                    </Text>
                    <Text variant="subheading" tone="white">
                        {status}
                    </Text>
                </View>
                <View style={layout.row}>
                    <ProgressBar
                        label={title}
                        value={value}
                        maximum={maximum}
                        color={brandColors.accent}
                        trackColor={brandColors.revealTrack}
                    />
                </View>
                {footnote !== undefined && (
                    <Text variant="caption" tone="white">
                        {footnote}
                    </Text>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radius.card,
        backgroundColor: brandColors.revealPanel,
    },
    details: {flex: 1, gap: spacing.xs},
});
