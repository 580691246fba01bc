import type {AppState} from '../services/store/appState';
import type {Destination} from './Navigator';
import {type Audience, routes} from './routes';

export function selectAudience({sessionStatus, childModeChildId}: AppState): Audience {
    if (sessionStatus !== 'signedIn') {
        return 'signedOut';
    }
    return childModeChildId === null ? 'adult' : 'child';
}

/** In child mode, a screen also has to be about the child who holds the phone. */
export function canShowDestination(state: AppState, {name, props}: Destination): boolean {
    const {audiences = ['adult']} = routes[name];
    const audience = selectAudience(state);
    const isAboutAnotherChild = props.childId !== undefined && props.childId !== state.childModeChildId;
    return audiences.includes(audience) && !(audience === 'child' && isAboutAnotherChild);
}
