import type {ConfirmationOptions} from '../services/device';
import {useToastedAction} from './useAction';
import {useServices} from './useApp';

/** Returns a function that asks before a destructive action, and shows the action's failure as a toast. */
export function useConfirmedAction(): (options: ConfirmationOptions, action: () => Promise<unknown>) => Promise<void> {
    const {dialogs} = useServices().device;
    const runWithToast = useToastedAction();

    return async (options, action) => {
        if (await dialogs.confirmAction({isDestructive: true, ...options})) {
            await runWithToast(action);
        }
    };
}
