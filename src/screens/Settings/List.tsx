import {InitialsAvatar} from '../../components/InitialsAvatar';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/Screen';
import {SwitchRow} from '../../components/SwitchRow';
import {describeUnsentChanges} from '../../entities/wording';
import {useServices, useUser} from '../../hooks/useApp';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useNavigation} from '../../hooks/useNavigation';
import {selectUnsentCount} from '../../services/store/selectors';
import {usePreference} from './usePreference';

export function SettingsList() {
    const {session, store} = useServices();
    const {openScreen} = useNavigation();
    const runIfConfirmed = useConfirmedAction();
    const user = useUser();
    const [isSoundEnabled, setIsSoundEnabled] = usePreference('isSoundEnabled');
    const [startsChildMode, setStartsChildMode] = usePreference('startsChildModeWithCrate');

    function signOut() {
        const warning = describeUnsentChanges(selectUnsentCount(store.getState()));
        const message = warning || 'Everything is saved, and will be here when you come back.';
        return runIfConfirmed({title: 'Sign out?', message, confirmLabel: 'Sign out'}, () => session.signOut());
    }

    return (
        <ScrollScreen>
            <ListGroup>
                <ListRow
                    title={user.displayName}
                    subtitle={user.email ?? 'Change your name'}
                    leading={<InitialsAvatar name={user.displayName} size={64} />}
                    onPress={() => openScreen('Settings/Name', {})}
                />
            </ListGroup>
            <ListGroup>
                <ListRow
                    title="PIN"
                    imageName="key"
                    value={user.hasPin ? 'Change' : 'Not set'}
                    onPress={() => openScreen('Pin/Change', {})}
                />
                <SwitchRow
                    title="Child mode with every crate"
                    subtitle="Leaving it needs your PIN"
                    imageName="lock"
                    value={startsChildMode}
                    onChange={setStartsChildMode}
                />
                <SwitchRow
                    title="Sounds"
                    imageName="reward-music"
                    value={isSoundEnabled}
                    onChange={setIsSoundEnabled}
                />
                <ListRow
                    title="Notifications"
                    imageName="bell"
                    onPress={() => openScreen('Settings/Notifications', {})}
                />
            </ListGroup>
            <ListGroup>
                <ListRow
                    title="I have an invitation"
                    imageName="envelope"
                    onPress={() => openScreen('Sharing/Accept', {})}
                />
                <ListRow title="About and credits" imageName="heart" onPress={() => openScreen('Settings/About', {})} />
            </ListGroup>
            <ListGroup>
                <ListRow title="Delete account" onPress={() => openScreen('Settings/DeleteAccount', {})} />
                <ListRow title="Sign out" isDestructive onPress={signOut} />
            </ListGroup>
        </ScrollScreen>
    );
}
