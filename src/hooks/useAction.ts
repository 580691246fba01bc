import {useRef, useState} from 'react';
import {describeError} from '../services/describeError';
import {isRefusal, OfflineError, ServiceError} from '../services/errors';
import {useAppState, useRouter, useServices} from './useApp';

export interface Action<Args extends unknown[]> {
    /** Never rejects, and ignores a call while an earlier one is pending. */
    runAction(...args: Args): Promise<void>;
    isPending: boolean;
    errorMessage: string | undefined;
    /** True when the server refused the input, rather than being out of reach. */
    isRefused: boolean;
    clearError(): void;
}

/** Returns a function that words an error for the user, and reports it when it is a defect. */
function useErrorHandler(): (error: unknown) => string {
    const {crashReporter} = useServices().device;

    return error => {
        if (!(error instanceof ServiceError)) {
            crashReporter.reportError(error);
        }
        return describeError(error);
    };
}

/** Tracks an action whose screen shows its progress and its failure. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>): Action<Args> {
    const handleError = useErrorHandler();
    const isRunning = useRef(false);
    const [isPending, setIsPending] = useState(false);
    const [failure, setFailure] = useState<{message: string; error: unknown}>();

    const isObsolete = useAppState(state => state.isOnline && failure?.error instanceof OfflineError);
    if (isObsolete) {
        setFailure(undefined);
    }

    async function runAction(...args: Args) {
        if (isRunning.current) {
            return;
        }
        isRunning.current = true;
        setIsPending(true);
        setFailure(undefined);
        try {
            await action(...args);
        } catch (error) {
            setFailure({message: handleError(error), error});
        } finally {
            isRunning.current = false;
            setIsPending(false);
        }
    }

    return {
        runAction,
        isPending,
        errorMessage: failure?.message,
        isRefused: isRefusal(failure?.error),
        clearError: () => setFailure(undefined),
    };
}

/** Returns a function that runs a one-tap action and shows its failure as a toast. */
export function useToastedAction(): (action: () => Promise<unknown>) => Promise<void> {
    const handleError = useErrorHandler();
    const router = useRouter();

    return async action => {
        try {
            await action();
        } catch (error) {
            router.setToast({message: handleError(error)});
        }
    };
}
