import {useCatalog} from '../../hooks/useApp';
import type {RouteProps} from '../../navigation/routeProps';
import {ItemUnavailable} from '../Errors/ItemUnavailable';
import {CatalogBadgeDetail} from './CatalogBadgeDetail';
import {ChildBadgeDetail} from './ChildBadgeDetail';

export function ShowBadge({badgeId, childId}: RouteProps['Badges/Show']) {
    const badge = useCatalog().badgesById.get(badgeId);
    if (!badge) {
        return <ItemUnavailable />;
    }
    return childId === undefined ? (
        <CatalogBadgeDetail badge={badge} />
    ) : (
        <ChildBadgeDetail badge={badge} childId={childId} />
    );
}
