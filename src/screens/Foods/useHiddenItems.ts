import {useEffect, useState} from 'react';
import {areExclusionsEqual} from '../../entities/exclusions';
import type {Child, Exclusions, HiddenItems} from '../../entities/types';
import {useAppState, useServices} from '../../hooks/useApp';

/** Asks the server what `draft` would hide. Returns the last answer meanwhile, and null when the request failed. */
export function useHiddenItems(child: Child, draft: Exclusions): HiddenItems | null {
    const {children} = useServices();
    const isOnline = useAppState(state => state.isOnline);
    const [preview, setPreview] = useState<HiddenItems | null>(child);
    const isSaved = areExclusionsEqual(child, draft);

    useEffect(() => {
        let isCurrent = true;
        if (!isSaved) {
            children
                .previewExclusions(child.id, draft)
                .catch(() => null)
                .then(hiddenItems => isCurrent && setPreview(hiddenItems));
        }
        return () => {
            isCurrent = false;
        };
    }, [children, child.id, draft, isSaved, isOnline]);

    return isSaved ? child : preview;
}
