import {ScrollScreen} from '../../components/Screen';
import {isRanked} from '../../entities/families';
import {useAppState} from '../../hooks/useApp';
import {useChild} from '../../hooks/useChild';
import type {ChildProps} from '../../navigation/routeProps';
import {ItemUnavailable} from '../Errors/ItemUnavailable';
import {Leaderboard} from '../Family/Leaderboard';

export function ChildLeaderboard({childId}: ChildProps) {
    const child = useChild(childId);
    const hasLeaderboard = useAppState(state => isRanked(child, state.children));
    if (!hasLeaderboard) {
        return <ItemUnavailable />;
    }

    return (
        <ScrollScreen>
            <Leaderboard familyId={child.familyId} />
        </ScrollScreen>
    );
}
