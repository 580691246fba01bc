import {View} from 'react-native';
import {Amount} from '../../components/Amount';
import {ChildAvatar} from '../../components/ChildAvatar';
import {ListGroup} from '../../components/ListGroup';
import {RowContent} from '../../components/RowContent';
import {Text} from '../../components/Text';
import {POINTS_PER_STAR} from '../../entities/currency';
import {rankSiblings} from '../../entities/families';
import {useAppState} from '../../hooks/useApp';
import {layout} from '../../styles/layout';
import {Podium, PODIUM_SIZE} from './Podium';
import {TeamCard} from './TeamCard';

export function Leaderboard({familyId}: {familyId: string}) {
    const children = useAppState(state => state.children);
    const rankings = rankSiblings(children, familyId);
    const siblings = rankings.map(({child}) => child);
    const hasMixedCurrencies = new Set(siblings.map(child => child.currency)).size > 1;

    return (
        <View style={layout.stack}>
            <Podium rankings={rankings} />
            {siblings.length > PODIUM_SIZE && (
                <ListGroup>
                    {siblings.slice(PODIUM_SIZE).map(child => (
                        <RowContent
                            key={child.id}
                            title={child.name}
                            leading={<ChildAvatar avatarColor={child.avatarColor} size={44} />}>
                            <Amount amount={child.lifetimeTotal} currency={child.currency} />
                        </RowContent>
                    ))}
                </ListGroup>
            )}
            <Text variant="caption" tone="secondary" isCentered>
                Everything earned so far.{hasMixedCurrencies && ` One star counts as ${POINTS_PER_STAR} points.`}
            </Text>
            <TeamCard rankedSiblings={siblings} />
        </View>
    );
}
