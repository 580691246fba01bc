import {type Context, createContext, useContext} from 'react';
import type {Services} from '../services/createServices';
import type {HostProps} from './Navigator';
import type {Router} from './Router';

export interface App {
    services: Services;
    router: Router;
}

export interface ScreenHandle extends HostProps {
    /** While true, closing the screen asks first. */
    hasUnsavedChanges: {current: boolean};
}

export const AppContext = createContext<App | null>(null);
export const ScreenContext = createContext<ScreenHandle | null>(null);
export const ScreenVisibilityContext = createContext(true);

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
    const value = useContext(context);
    if (value === null) {
        throw new Error('context value is null: the component is not rendered by createScreenHost');
    }
    return value;
}
