import {Screen} from '../../components/Screen';
import {useChild} from '../../hooks/useChild';
import type {ChildProps} from '../../navigation/routeProps';
import {BadgeCollection} from '../Children/BadgeCollection';

export function ChildBadges({childId}: ChildProps) {
    const child = useChild(childId);

    return (
        <Screen>
            <BadgeCollection child={child} />
        </Screen>
    );
}
