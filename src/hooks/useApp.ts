import {useStore} from 'zustand';
import type {CatalogIndex} from '../entities/catalog';
import type {User} from '../entities/types';
import {AppContext, useRequiredContext} from '../navigation/contexts';
import type {Router} from '../navigation/Router';
import type {Services} from '../services/createServices';
import type {AppState} from '../services/store/appState';

export function useServices(): Services {
    return useRequiredContext(AppContext).services;
}

export function useRouter(): Router {
    return useRequiredContext(AppContext).router;
}

/** `selector` has to return the same reference until its result changes. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
    return useStore(useServices().store, selector);
}

/** For a value that exists for as long as the screen is rendered. `description` names it in the error. */
export function useRequiredState<Value>(selector: (state: AppState) => Value, description: string): NonNullable<Value> {
    const value = useAppState(selector);
    if (value === undefined || value === null) {
        throw new Error(`the store has no ${description}`);
    }
    return value;
}

export function useUser(): User {
    return useRequiredState(state => state.user, 'user');
}

export function useCatalog(): CatalogIndex {
    return useAppState(state => state.catalog);
}

export function useIsChildMode(): boolean {
    return useAppState(state => state.childModeChildId !== null);
}
