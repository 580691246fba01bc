import {Notice} from '../../components/Notice';
import {useUser} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';

/** An account starts with a name taken from its address. Crates show it, so one such as "Sam.obrien84" needs replacing. */
export function NameNotice() {
    const {openScreen} = useNavigation();
    const {displayName, email} = useUser();
    const isFromAddress = email?.startsWith(`${displayName.toLowerCase()}@`) === true;

    return (
        isFromAddress &&
        /[\d._+]/.test(displayName) && (
            <Notice
                message="What do the children call you?"
                action={{label: 'Add name', onPress: () => openScreen('Settings/Name', {})}}
            />
        )
    );
}
