import {useToastedAction} from './useAction';
import {useServices} from './useApp';
import {useNavigation} from './useNavigation';

interface HandOver {
    /** Starts child mode, by way of the PIN screen while the keychain holds no hash. */
    handToChild(opensCrate: boolean): Promise<void>;
    /** Shows the next crate, in child mode when the setting asks for that. */
    showCrate(): Promise<void>;
}

export function useHandOver(childId: string): HandOver {
    const {childMode, store} = useServices();
    const {openScreen} = useNavigation();
    const runWithToast = useToastedAction();

    function handToChild(opensCrate: boolean) {
        if (!childMode.canStartChildMode()) {
            return openScreen('ChildMode/Start', {childId, opensCrate});
        }
        return runWithToast(async () => {
            await childMode.startChildMode(childId);
            if (opensCrate) {
                await openScreen('Crates/Open', {childId});
            }
        });
    }

    function showCrate() {
        const {preferences, childModeChildId} = store.getState();
        return preferences.startsChildModeWithCrate && childModeChildId === null
            ? handToChild(true)
            : openScreen('Crates/Open', {childId});
    }

    return {handToChild, showCrate};
}
