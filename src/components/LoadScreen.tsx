import type {ReactNode} from 'react';
import {LoadState} from './LoadState';
import {ScrollScreen} from './Screen';

/** Replaces a whole screen until its data is known, from the cache or from the first pull. */
export function LoadScreen({footer}: {footer?: ReactNode}) {
    return (
        <ScrollScreen footer={footer}>
            <LoadState />
        </ScrollScreen>
    );
}
