import {useState} from 'react';
import {ActionFooter} from '../../components/ActionFooter';
import {CodeField} from '../../components/CodeField';
import {EmptyState} from '../../components/EmptyState';
import {Intro} from '../../components/Intro';
import {NewPinPrompt} from '../../components/pin/NewPinPrompt';
import {ScrollScreen} from '../../components/Screen';
import {TextButton} from '../../components/TextButton';
import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useApp';
import {describeError} from '../../services/describeError';
import {hasErrorCode} from '../../services/errors';

export function ResetByEmail({onReset}: {onReset: () => Promise<void>}) {
    const {pin} = useServices();
    const [step, setStep] = useState<'request' | 'code' | 'newPin'>('request');
    const [code, setCode] = useState('');
    const [codeError, setCodeError] = useState<string>();

    const requestCode = useAction(async () => {
        await pin.requestResetCode();
        setCode('');
        setCodeError(undefined);
        setStep('code');
    });

    async function resetPin(newPin: string) {
        try {
            await pin.resetPinWithCode(code, newPin);
            await onReset();
        } catch (error) {
            if (!hasErrorCode(error, 'invalidVerificationCode', 'malformedCode')) {
                throw error;
            }
            setCodeError(describeError(error));
            setStep('code');
        }
    }

    if (step === 'request') {
        return (
            <ScrollScreen
                footer={<ActionFooter label="Email me a code" action={requestCode} onPress={requestCode.runAction} />}>
                <EmptyState
                    picture="key"
                    title="It happens to us all"
                    message="We'll email you a code to set a new PIN. Nobody gets signed out."
                />
            </ScrollScreen>
        );
    }
    if (step === 'code') {
        return (
            <ScrollScreen
                footer={<ActionFooter label="Continue" action={requestCode} onPress={() => setStep('newPin')} />}>
                <Intro picture="envelope" title="Check your inbox" message="The code works for 15 minutes." />
                <CodeField
                    label="Reset code"
                    characterCount={8}
                    code={code}
                    onChange={setCode}
                    onSubmit={() => setStep('newPin')}
                    action={{errorMessage: codeError, isRefused: true, clearError: () => setCodeError(undefined)}}
                />
                <TextButton label="Send it again" onPress={requestCode.runAction} />
            </ScrollScreen>
        );
    }
    return <NewPinPrompt title="Choose a new PIN" onSubmit={resetPin} />;
}
