import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useToastedAction} from '../hooks/useAction';
import {useRouter} from '../hooks/useApp';
import {useIsScreenVisible} from '../hooks/useScreen';
import {brandColors} from '../styles/tokens';
import {Banner} from './Banner';
import {TextButton} from './TextButton';

const DURATION_MS = 6000;

export function ToastView() {
    const router = useRouter();
    const isScreenVisible = useIsScreenVisible();
    const toast = useStore(router.toastStore, state => (isScreenVisible ? state.toast : null));
    const runWithToast = useToastedAction();

    useEffect(() => {
        const remainingMs = router.toastStore.getState().shownAt + DURATION_MS - Date.now();
        const timer = toast ? setTimeout(() => router.setToast(null), remainingMs) : undefined;
        return () => clearTimeout(timer);
    }, [router, toast]);

    if (!toast) {
        return null;
    }
    const {message, action} = toast;
    return (
        <Banner message={message}>
            {action && (
                <TextButton
                    label={action.label}
                    color={brandColors.accent}
                    onPress={() => runWithToast(action.onPress)}
                />
            )}
        </Banner>
    );
}
