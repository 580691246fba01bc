import {NewPinPrompt} from '../../components/pin/NewPinPrompt';
import {useRouter, useServices, useUser} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {ResetByEmail} from './ResetByEmail';

export function ResetPin() {
    const {pin} = useServices();
    const router = useRouter();
    const {closeScreen} = useNavigation();
    const {email} = useUser();

    function finishReset() {
        router.setToast({message: 'Your new PIN is ready to use'});
        return closeScreen();
    }

    async function resetWithProvider(newPin: string) {
        if (await pin.resetPinWithProvider(newPin)) {
            await finishReset();
        } else {
            router.setToast({message: "Sign-in was cancelled, so your PIN hasn't changed"});
        }
    }

    return email === null ? (
        <NewPinPrompt title="Choose a new PIN, then sign in to confirm" onSubmit={resetWithProvider} />
    ) : (
        <ResetByEmail email={email} onReset={finishReset} />
    );
}
