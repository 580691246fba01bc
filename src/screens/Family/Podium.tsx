import {StyleSheet, View} from 'react-native';
import {Amount} from '../../components/Amount';
import {Artwork} from '../../components/Artwork';
import {ChildAvatar} from '../../components/ChildAvatar';
import {Text} from '../../components/Text';
import {getAvatar} from '../../entities/avatars';
import {formatAmount} from '../../entities/currency';
import type {Ranking} from '../../entities/families';
import {layout} from '../../styles/layout';
import {radius, spacing} from '../../styles/tokens';

const MEDAL_NAMES = ['medal-first', 'medal-second', 'medal-third'];
/** Indexes into the rankings, from left to right. */
const STEP_ORDER = [1, 0, 2];

export const PODIUM_SIZE = STEP_ORDER.length;

function PodiumStep({child, rank}: Ranking) {
    const step = {minHeight: 200 - 32 * rank, backgroundColor: getAvatar(child.avatarColor).color};

    return (
        <View
            accessible
            aria-label={`Number ${rank}: ${child.name}, ${formatAmount(child.lifetimeTotal, child.currency)}`}
            style={[layout.fill, layout.tightStack]}>
            <View style={layout.centered}>
                <ChildAvatar avatarColor={child.avatarColor} size={72} />
            </View>
            <Text variant="heading" isCentered numberOfLines={2}>
                {child.name}
            </Text>
            <View style={[layout.centeredStack, styles.step, step]}>
                <Artwork name={MEDAL_NAMES[rank - 1] ?? 'medal'} size={48} />
                <Amount amount={child.lifetimeTotal} currency={child.currency} tone="ink" />
            </View>
        </View>
    );
}

export function Podium({rankings}: {rankings: Ranking[]}) {
    return (
        <View style={styles.podium}>
            {STEP_ORDER.flatMap(index => rankings[index] ?? []).map(ranking => (
                <PodiumStep key={ranking.child.id} {...ranking} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    podium: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingTop: spacing.sm},
    step: {
        paddingVertical: spacing.md,
        borderRadius: radius.small,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
    },
});
