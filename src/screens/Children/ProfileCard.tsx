import {useTheme} from '@rneui/themed';
import {StyleSheet, View} from 'react-native';
import {CURRENCY_IMAGE_NAMES} from '../../components/Amount';
import {Artwork} from '../../components/Artwork';
import {ChildAvatar} from '../../components/ChildAvatar';
import {OptionTile} from '../../components/OptionTile';
import {Text} from '../../components/Text';
import {formatAmount} from '../../entities/currency';
import type {Child} from '../../entities/types';
import {useFoodsTriedCaption} from '../../hooks/useChild';
import {useNavigation} from '../../hooks/useNavigation';
import {useIsNarrowScreen} from '../../hooks/useScreenSize';
import {getAvatar} from '../../entities/avatars';
import {layout} from '../../styles/layout';
import {radius, spacing} from '../../styles/tokens';

export function ProfileCard({child}: {child: Child}) {
    const {colors, mode} = useTheme().theme;
    const {openScreen} = useNavigation();
    const isNarrowScreen = useIsNarrowScreen();
    const caption = useFoodsTriedCaption(child.id);
    const backgroundColor = mode === 'dark' ? colors.infoSurface : getAvatar(child.avatarColor).paleColor;

    return (
        <View style={[layout.row, styles.card, {backgroundColor}]}>
            <ChildAvatar avatarColor={child.avatarColor} size={isNarrowScreen ? 48 : 64} />
            <View style={layout.fill}>
                <View style={styles.balance}>
                    <Artwork name={CURRENCY_IMAGE_NAMES[child.currency]} size={24} />
                    <Text variant={isNarrowScreen ? 'heading' : 'title'} style={layout.shrink}>
                        {formatAmount(child.balance, child.currency)}
                    </Text>
                </View>
                <Text variant="caption">{caption}</Text>
            </View>
            <View style={styles.progressLink}>
                <OptionTile
                    role="button"
                    label="Progress"
                    imageName="chart"
                    onPress={() => openScreen('Diary/Progress', {childId: child.id})}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: {padding: spacing.md, borderRadius: radius.card},
    balance: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
    progressLink: {flexDirection: 'row', width: 72},
});
