import {useContext, useEffect, useEffectEvent} from 'react';
import {ScreenContext, type ScreenHandle, ScreenVisibilityContext, useRequiredContext} from '../navigation/contexts';
import type {ScreenListener} from '../navigation/Navigator';
import {useAction} from './useAction';
import {useRouter} from './useApp';

export function useScreen(): ScreenHandle {
    return useRequiredContext(ScreenContext);
}

export function useIsScreenVisible(): boolean {
    return useContext(ScreenVisibilityContext);
}

export function useScreenListener(listener: ScreenListener): void {
    const {navigator} = useRouter();
    const {componentId} = useScreen();
    const getListener = useEffectEvent(() => listener);

    useEffect(
        () =>
            navigator.subscribeToScreen(componentId, {
                onButtonPress: () => getListener().onButtonPress?.(),
                onCloseRequest: () => getListener().onCloseRequest?.(),
                onVisibilityChange: isVisible => getListener().onVisibilityChange?.(isVisible),
            }),
        [navigator, componentId],
    );
}

/** Handles the button that the route table puts in the top bar. Presses are ignored until `onPress` settles. */
export function useBarButton(onPress: () => Promise<void>): void {
    useScreenListener({onButtonPress: useAction(onPress).runAction});
}

export function useScreenTitle(title: string | undefined): void {
    const {navigator} = useRouter();
    const {componentId} = useScreen();

    useEffect(() => {
        if (title !== undefined) {
            navigator.setTitle(componentId, title);
        }
    }, [navigator, componentId, title]);
}

/** Once `isFinished`, a modal has nothing left to cancel or discard: its button reads "Close" and gestures work. */
export function useCloseButton(isFinished: boolean): void {
    const {navigator} = useRouter();
    const {componentId} = useScreen();

    useEffect(() => {
        if (isFinished) {
            navigator.setCloseLabel(componentId, 'Close');
            navigator.setCloseGuard(componentId, false);
        }
    }, [navigator, componentId, isFinished]);
}

/** Makes Cancel and Back ask first while `isDirty`. */
export function useDiscardGuard(isDirty: boolean): void {
    const {navigator} = useRouter();
    const {componentId, hasUnsavedChanges} = useScreen();

    useEffect(() => {
        hasUnsavedChanges.current = isDirty;
        navigator.setCloseGuard(componentId, isDirty);
        return () => {
            hasUnsavedChanges.current = false;
        };
    }, [navigator, componentId, hasUnsavedChanges, isDirty]);
}
