import {useAppState, useCatalog} from '../../hooks/useApp';
import type {RouteProps} from '../../navigation/routeProps';
import {selectAward} from '../../services/store/selectors';
import {ItemUnavailable} from '../Errors/ItemUnavailable';
import {AwardEditor} from './AwardEditor';

export function ShowAward({childId, awardId}: RouteProps['Awards/Show']) {
    const {badgesById} = useCatalog();
    const award = useAppState(state => selectAward(state, childId, awardId));
    const badge = award && badgesById.get(award.badgeId);

    return award && badge ? <AwardEditor award={award} badge={badge} /> : <ItemUnavailable />;
}
