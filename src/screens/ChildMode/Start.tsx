import {useState} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Intro} from '../../components/Intro';
import {NewPinPrompt} from '../../components/pin/NewPinPrompt';
import {PinPrompt} from '../../components/pin/PinPrompt';
import {ScrollScreen} from '../../components/Screen';
import {useAppState, useServices, useUser} from '../../hooks/useApp';
import {useHandOver} from '../../hooks/useHandOver';
import {useNavigation} from '../../hooks/useNavigation';
import type {RouteProps} from '../../navigation/routeProps';

/** Puts the PIN's hash in the keychain, without which child mode could not be left offline. */
export function StartChildMode({childId, opensCrate}: RouteProps['ChildMode/Start']) {
    const {pin} = useServices();
    const {handToChild} = useHandOver(childId);
    const {closeModal} = useNavigation();
    const isOnline = useAppState(state => state.isOnline);
    const [hadPin] = useState(useUser().hasPin);
    const startChildMode = () => handToChild(opensCrate);

    if (!isOnline) {
        return (
            <ScrollScreen>
                <EmptyState
                    picture="cloud"
                    title="Connect once first"
                    message="Child mode needs a connection the first time, to set up your PIN on this phone.">
                    <Button label="Not now" onPress={closeModal} />
                </EmptyState>
            </ScrollScreen>
        );
    }
    if (!hadPin) {
        return (
            <NewPinPrompt title="First, choose a PIN" onSubmit={digits => pin.createPin(digits).then(startChildMode)} />
        );
    }
    return (
        <PinPrompt onSubmit={digits => pin.verifyPin(digits).then(startChildMode)}>
            <Intro
                picture="lock"
                title="Enter your PIN"
                message="Just this once, so that it unlocks this phone without signal too."
            />
        </PinPrompt>
    );
}
