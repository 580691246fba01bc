import {useState} from 'react';
import {Intro} from '../../components/Intro';
import {NewPinPrompt} from '../../components/pin/NewPinPrompt';
import {PinPrompt} from '../../components/pin/PinPrompt';
import {useServices, useUser} from '../../hooks/useApp';
import {useHandOver} from '../../hooks/useHandOver';
import type {RouteProps} from '../../navigation/routeProps';

/** Puts the PIN's hash in the keychain, without which child mode could not be left offline. */
export function StartChildMode({childId, opensCrate}: RouteProps['ChildMode/Start']) {
    const {pin} = useServices();
    const {handToChild} = useHandOver(childId);
    const [hadPin] = useState(useUser().hasPin);
    const startChildMode = () => handToChild(opensCrate);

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
