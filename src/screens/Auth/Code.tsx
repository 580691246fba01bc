import {useState} from 'react';
import {Button} from '../../components/Button';
import {CodeField} from '../../components/CodeField';
import {Intro} from '../../components/Intro';
import {ScrollScreen} from '../../components/Screen';
import {TextButton} from '../../components/TextButton';
import {useAction, useToastedAction} from '../../hooks/useAction';
import {useRouter, useServices} from '../../hooks/useApp';
import type {RouteProps} from '../../navigation/routeProps';

export function EnterCode({email}: RouteProps['Auth/Code']) {
    const {session} = useServices();
    const router = useRouter();
    const runWithToast = useToastedAction();
    const [code, setCode] = useState('');
    const signIn = useAction(() => session.signInWithEmailCode(email, code));

    async function resendEmail() {
        await session.requestEmailCode(email);
        router.setToast({message: "We've sent a new email"});
    }

    return (
        <ScrollScreen footer={<Button label="Sign in" isLoading={signIn.isPending} onPress={signIn.runAction} />}>
            <Intro
                picture="envelope"
                title="Check your inbox"
                message={`Tap the link we sent to ${email}, or type its code here. It works for 15 minutes.`}
            />
            <CodeField
                label="Sign-in code"
                characterCount={8}
                code={code}
                onChange={setCode}
                onSubmit={signIn.runAction}
                action={signIn}
            />
            <TextButton label="Send it again" onPress={() => runWithToast(resendEmail)} />
        </ScrollScreen>
    );
}
