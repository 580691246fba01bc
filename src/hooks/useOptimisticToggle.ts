import {useState} from 'react';
import {useToastedAction} from './useAction';

/** Shows a change at once, and returns to `savedValue` with a toast when `saveValue` fails. */
export function useOptimisticToggle(
    savedValue: boolean,
    saveValue: (value: boolean) => Promise<unknown>,
): [boolean, (value: boolean) => Promise<void>] {
    const runWithToast = useToastedAction();
    const [pendingValue, setPendingValue] = useState<boolean>();

    async function setValue(value: boolean) {
        setPendingValue(value);
        await runWithToast(() => saveValue(value));
        setPendingValue(current => (current === value ? undefined : current));
    }

    return [pendingValue ?? savedValue, setValue];
}
