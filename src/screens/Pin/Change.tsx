import {useState} from 'react';
import {Intro} from '../../components/Intro';
import {NewPinPrompt} from '../../components/pin/NewPinPrompt';
import {PinPrompt} from '../../components/pin/PinPrompt';
import {useRouter, useServices, useUser} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';

/** Sets the first PIN, or replaces the current one. */
export function ChangePin() {
    const {pin} = useServices();
    const router = useRouter();
    const {closeModal} = useNavigation();
    const [hadPin] = useState(useUser().hasPin);
    const [currentPin, setCurrentPin] = useState<string | null>(null);

    async function savePin(newPin: string) {
        await (currentPin === null ? pin.createPin(newPin) : pin.changePin(currentPin, newPin));
        router.setToast({message: 'Your PIN is saved'});
        await closeModal();
    }

    if (hadPin && currentPin === null) {
        return (
            <PinPrompt onSubmit={digits => pin.verifyPin(digits).then(() => setCurrentPin(digits))}>
                <Intro picture="lock" title="Enter your current PIN" message="Then you can choose a new one." />
            </PinPrompt>
        );
    }
    return <NewPinPrompt title={hadPin ? 'Choose a new PIN' : 'Choose a PIN'} onSubmit={savePin} />;
}
