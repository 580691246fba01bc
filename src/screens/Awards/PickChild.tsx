import {ChildAvatar} from '../../components/ChildAvatar';
import {FamilyList} from '../../components/FamilyList';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {formatAmount} from '../../entities/currency';
import {useNavigation} from '../../hooks/useNavigation';

export function PickChild() {
    const {pushScreen} = useNavigation();

    return (
        <Screen>
            <FamilyList
                renderChild={child => (
                    <ListGroup>
                        <ListRow
                            title={child.name}
                            subtitle={formatAmount(child.balance, child.currency)}
                            leading={<ChildAvatar avatarColor={child.avatarColor} size={64} />}
                            onPress={() => pushScreen('Awards/PickBadge', {childId: child.id})}
                        />
                    </ListGroup>
                )}
            />
        </Screen>
    );
}
