import type {ReactNode} from 'react';
import {useAppState} from '../hooks/useApp';
import {LoadState} from './LoadState';
import {ScrollScreen} from './Screen';

/** Renders `children` once the family and the catalog are known, from the cache or from the first pull. */
export function FirstSyncGate({children}: {children: ReactNode}) {
    const hasLoaded = useAppState(state => state.sync.hasLoaded);

    return hasLoaded ? (
        children
    ) : (
        <ScrollScreen>
            <LoadState />
        </ScrollScreen>
    );
}
