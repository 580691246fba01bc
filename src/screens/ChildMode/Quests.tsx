import {Screen} from '../../components/Screen';
import {useChild} from '../../hooks/useChild';
import type {ChildProps} from '../../navigation/routeProps';
import {QuestList} from '../Children/QuestList';

export function ChildQuests({childId}: ChildProps) {
    const child = useChild(childId);

    return (
        <Screen>
            <QuestList child={child} />
        </Screen>
    );
}
