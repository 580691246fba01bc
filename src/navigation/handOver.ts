import {selectChild} from '../services/store/selectors';
import {selectAudience} from './access';
import type {App} from './contexts';

/** Starts child mode, by way of the PIN screen while the keychain holds no hash. */
export async function handToChild({services, router}: App, childId: string, opensCrate: boolean): Promise<void> {
    if (!services.childMode.canStartChildMode()) {
        return router.showModal('ChildMode/Start', {childId, opensCrate});
    }
    await services.childMode.startChildMode(childId);
    if (opensCrate) {
        await router.showModal('Crates/Open', {childId});
    }
}

/** Shows the next crate, in child mode when the setting asks for that. */
export function showCrate(app: App, childId: string): Promise<void> {
    const state = app.services.store.getState();
    return state.preferences.startsChildModeWithCrate &&
        selectAudience(state) === 'adult' &&
        selectChild(state, childId)
        ? handToChild(app, childId, true)
        : app.router.showModal('Crates/Open', {childId});
}
