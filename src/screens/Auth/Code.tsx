import {EmailedCodeForm} from '../../components/EmailedCodeForm';
import {useServices} from '../../hooks/useApp';
import type {RouteProps} from '../../navigation/routeProps';

export function EnterCode({email}: RouteProps['Auth/Code']) {
    const {session} = useServices();

    return (
        <EmailedCodeForm
            message={`Tap the link we sent to ${email}, or type its code here.`}
            fieldLabel="Sign-in code"
            submitLabel="Sign in"
            onSubmit={code => session.signInWithEmailCode(email, code)}
            onResend={() => session.requestEmailCode(email)}
        />
    );
}
