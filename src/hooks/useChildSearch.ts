import {useMemo, useState} from 'react';
import {createSearch} from '../entities/search';
import type {Child} from '../entities/types';
import {useAppState} from './useApp';

/** Up to this many children fit on a screen or two, and need no search. */
const MAX_UNSEARCHED_COUNT = 6;

interface ChildSearch {
    isSearchOffered: boolean;
    query: string;
    setQuery: (query: string) => void;
    matches: Child[];
}

/** Finds children by their own name or by the name of their family's owner. */
export function useChildSearch(): ChildSearch {
    const children = useAppState(state => state.children);
    const [query, setQuery] = useState('');
    const isSearchOffered = children.length > MAX_UNSEARCHED_COUNT;
    const searchChildren = useMemo(
        () => createSearch(children, child => [child.name, child.familyOwnerName]),
        [children],
    );
    const matches = useMemo(
        () => searchChildren(isSearchOffered ? query : ''),
        [searchChildren, isSearchOffered, query],
    );

    return {isSearchOffered, query, setQuery, matches};
}
