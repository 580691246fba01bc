import {useEffect, useReducer} from 'react';
import {getRemainingLockoutSeconds} from '../../entities/pinLockout';
import {useAppState} from '../../hooks/useApp';

/** Counts down the seconds left of a PIN lockout. Returns 0 when there is none. */
export function useLockoutSeconds(): number {
    const lockedUntil = useAppState(state => state.pinLockedUntil);
    const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
    const secondsLeft = getRemainingLockoutSeconds(lockedUntil, Date.now());
    const isLocked = secondsLeft > 0;

    useEffect(() => {
        const timer = isLocked ? setInterval(forceRender, 1000) : undefined;
        return () => clearInterval(timer);
    }, [isLocked]);

    return secondsLeft;
}
