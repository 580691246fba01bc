import {useCatalog} from '../../hooks/useApp';
import type {RouteProps} from '../../navigation/routeProps';
import {ItemUnavailable} from '../Errors/ItemUnavailable';
import {PackForm} from './PackForm';

export function PackCrate({badgeId, ...formProps}: RouteProps['Awards/Pack']) {
    const badge = useCatalog().badgesById.get(badgeId);
    return badge ? <PackForm badge={badge} {...formProps} /> : <ItemUnavailable />;
}
