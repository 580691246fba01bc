import type {ComponentProps} from 'react';
import {useNavigation} from '../../hooks/useNavigation';
import {describeErrorCode, formatWaitTime} from '../../services/describeError';
import {PinEntry} from './PinEntry';
import {useLockoutSeconds} from './useLockoutSeconds';

/** Asks for the existing PIN, with the lockout and "Forgot PIN". */
export function PinPrompt(entryProps: Pick<ComponentProps<typeof PinEntry>, 'children' | 'onSubmit'>) {
    const {openScreen} = useNavigation();
    const lockoutSeconds = useLockoutSeconds();
    const isLocked = lockoutSeconds > 0;
    const lockoutMessage = `${describeErrorCode('pinLocked')} Try again in ${formatWaitTime(lockoutSeconds)}.`;

    return (
        <PinEntry
            // The message of the last wrong entry ends with the lockout.
            key={String(isLocked)}
            {...entryProps}
            isDisabled={isLocked}
            warning={isLocked ? lockoutMessage : undefined}
            onForgot={() => openScreen('Pin/Reset', {})}
        />
    );
}
