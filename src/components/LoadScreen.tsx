import {LoadState} from './LoadState';
import {ScrollScreen} from './Screen';

/** Replaces a whole screen until its data is known, from the cache or from the first pull. */
export function LoadScreen() {
    return (
        <ScrollScreen>
            <LoadState />
        </ScrollScreen>
    );
}
