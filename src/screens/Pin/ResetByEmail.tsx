import {useState} from 'react';
import {EmailedCodeForm} from '../../components/EmailedCodeForm';
import {NewPinPrompt} from '../../components/pin/NewPinPrompt';
import {useServices} from '../../hooks/useApp';

/** Takes the new PIN first, so that a mistyped code costs only the code. */
export function ResetByEmail({email, onReset}: {email: string; onReset: () => Promise<void>}) {
    const {pin} = useServices();
    const [newPin, setNewPin] = useState<string | null>(null);

    if (newPin === null) {
        return (
            <NewPinPrompt
                title="Choose a new PIN, then confirm by email"
                onSubmit={digits => pin.requestResetCode().then(() => setNewPin(digits))}
            />
        );
    }
    return (
        <EmailedCodeForm
            message={`Type the code we sent to ${email}.`}
            fieldLabel="Reset code"
            submitLabel="Save new PIN"
            onSubmit={code => pin.resetPinWithCode(code, newPin).then(onReset)}
            onResend={() => pin.requestResetCode()}
        />
    );
}
