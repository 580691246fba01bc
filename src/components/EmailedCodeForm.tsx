import {useState} from 'react';
import {Button} from './Button';
import {CodeField} from './CodeField';
import {Intro} from './Intro';
import {ScrollScreen} from './Screen';
import {TextButton} from './TextButton';
import {useAction, useToastedAction} from '../hooks/useAction';
import {useRouter} from '../hooks/useApp';

interface Props {
    message: string;
    fieldLabel: string;
    submitLabel: string;
    onSubmit: (code: string) => Promise<unknown>;
    onResend: () => Promise<unknown>;
}

/** A whole screen that takes a code from an email. */
export function EmailedCodeForm({message, fieldLabel, submitLabel, onSubmit, onResend}: Props) {
    const router = useRouter();
    const runWithToast = useToastedAction();
    const [code, setCode] = useState('');
    const submission = useAction(() => onSubmit(code));

    async function resendEmail() {
        await onResend();
        router.setToast({message: "We've sent a new email"});
    }

    return (
        <ScrollScreen
            footer={<Button label={submitLabel} isLoading={submission.isPending} onPress={submission.runAction} />}>
            <Intro picture="envelope" title="Check your inbox" message={`${message} It works for 15 minutes.`} />
            <CodeField
                label={fieldLabel}
                characterCount={8}
                code={code}
                onChange={setCode}
                onSubmit={submission.runAction}
                action={submission}
            />
            <TextButton label="Send it again" onPress={() => runWithToast(resendEmail)} />
        </ScrollScreen>
    );
}
