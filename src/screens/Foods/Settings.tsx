import {canManageChild} from '../../entities/permissions';
import {useChild} from '../../hooks/useChild';
import type {ChildProps} from '../../navigation/routeProps';
import {ExclusionEditor} from './ExclusionEditor';
import {ExclusionSummary} from './ExclusionSummary';

export function FoodSettings({childId}: ChildProps) {
    const child = useChild(childId);
    return canManageChild(child) ? <ExclusionEditor child={child} /> : <ExclusionSummary child={child} />;
}
