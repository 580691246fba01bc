import {View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {Artwork} from '../../components/Artwork';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import type {Child} from '../../entities/types';
import {describeFoodsTried, formatCount} from '../../entities/wording';
import {useAppState} from '../../hooks/useApp';
import {selectLedgerSummary} from '../../services/store/selectors';
import {layout} from '../../styles/layout';

/** Celebrates what the siblings did together, with a word for whoever is last. */
export function TeamCard({rankedSiblings}: {rankedSiblings: Child[]}) {
    const summaries = useAppState(
        useShallow(state => rankedSiblings.map(child => selectLedgerSummary(state, child.id))),
    );
    const teamFoodCount = new Set(summaries.flatMap(summary => [...summary.exposureCounts.keys()])).size;
    const lastName = rankedSiblings.at(-1)?.name;
    const lastFoodCount = summaries.at(-1)?.exposureCounts.size ?? 0;

    return (
        <Card style={layout.row}>
            <Artwork name="party-popper" size={52} />
            <View style={layout.fill}>
                <Text variant="heading">{describeFoodsTried(teamFoodCount)} together</Text>
                <Text tone="secondary">
                    {lastFoodCount === 0
                        ? `${lastName}’s adventure is just beginning.`
                        : `${lastName} has been brave with ${formatCount(lastFoodCount, 'food')}!`}
                </Text>
            </View>
        </Card>
    );
}
