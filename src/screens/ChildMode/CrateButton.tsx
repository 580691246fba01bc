import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Crate} from '../../components/Crate';
import {RaisedSurface} from '../../components/RaisedSurface';
import {Text} from '../../components/Text';
import {useLedgerSummary} from '../../hooks/useChild';
import {useLoop} from '../../hooks/useLoop';
import {useNavigation} from '../../hooks/useNavigation';
import {layout} from '../../styles/layout';
import {radius, spacing} from '../../styles/tokens';

const WOBBLE_PERIOD_MS = 1400;

function WobblingCrate() {
    const wobble = useLoop(WOBBLE_PERIOD_MS);
    const wobbleStyle = useAnimatedStyle(() => ({
        transform: [{rotate: `${Math.sin(wobble.get() * 2 * Math.PI) * 5}deg`}],
    }));

    return (
        <Animated.View style={wobbleStyle}>
            <Crate width={92} />
        </Animated.View>
    );
}

/** Drawn only while the child has a sealed crate. */
export function CrateButton({childId}: {childId: string}) {
    const {openScreen} = useNavigation();
    const crateCount = useLedgerSummary(childId).sealedAwards.length;
    if (crateCount === 0) {
        return null;
    }
    const label = crateCount === 1 ? 'Open your crate!' : `Open your ${crateCount} crates!`;

    return (
        <RaisedSurface
            label={label}
            variant="crate"
            cornerRadius={radius.card}
            faceStyle={styles.face}
            onPress={() => openScreen('Crates/Open', {childId})}>
            {color => (
                <>
                    <WobblingCrate />
                    <Text variant="title" style={[layout.fill, {color}]}>
                        {label}
                    </Text>
                </>
            )}
        </RaisedSurface>
    );
}

const styles = StyleSheet.create({
    face: {flexDirection: 'row', gap: spacing.xl, padding: spacing.md, paddingLeft: spacing.xl},
});
