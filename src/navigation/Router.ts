import {createStore} from 'zustand/vanilla';
import type {AppState, AppStore} from '../services/store/appState';
import {selectChild} from '../services/store/selectors';
import {canShowDestination} from './access';
import type {Destination, Navigator, Root} from './Navigator';
import type {RouteName, RouteProps} from './routeProps';
import {routes, tabs} from './routes';

export interface Toast {
    message: string;
    action?: {label: string; onPress: () => Promise<unknown>};
}

export function selectTitle(state: AppState, {name, props}: Omit<Destination, 'title'>): string | undefined {
    const {title} = routes[name];
    if (typeof title !== 'function') {
        return title;
    }
    const child = props.childId === undefined ? undefined : selectChild(state, props.childId);
    return child ? title(child.name) : '';
}

/** Changes whenever the phone passes to another person. */
function selectRootKey({sessionStatus, user, childModeChildId}: AppState): string {
    return [sessionStatus, user?.id, childModeChildId].join();
}

/** Keeps the root in step with the session, and opens only the routes that the current audience may see. */
export class Router {
    readonly navigator: Navigator;
    /** The message that the visible screen shows. It outlives the screen that caused it, but not the root. */
    readonly toastStore = createStore<{toast: Toast | null; shownAt: number}>(() => ({toast: null, shownAt: 0}));
    private readonly store: AppStore;
    /** Undefined until the first launch: a background fetch starts the app without a window. */
    private rootTransition: Promise<void> | undefined;

    constructor(navigator: Navigator, store: AppStore) {
        this.navigator = navigator;
        this.store = store;
        store.subscribe((state, previousState) => {
            if (this.hasRoot && selectRootKey(state) !== selectRootKey(previousState)) {
                this.showRoot();
            }
        });
    }

    get hasRoot(): boolean {
        return this.rootTransition !== undefined;
    }

    showRoot(): void {
        this.setToast(null);
        this.rootTransition = this.navigator.setRoot(this.buildRoot());
    }

    setToast(toast: Toast | null): void {
        this.toastStore.setState({toast, shownAt: Date.now()});
    }

    async pushScreen<Name extends RouteName>(componentId: string, name: Name, props: RouteProps[Name]): Promise<void> {
        const destination = this.buildDestination(name, props);
        if (canShowDestination(this.store.getState(), destination)) {
            await this.navigator.pushScreen(componentId, destination);
        }
    }

    async showModal<Name extends RouteName>(name: Name, props: RouteProps[Name]): Promise<void> {
        await this.rootTransition;
        const destination = this.buildDestination(name, props);
        if (canShowDestination(this.store.getState(), destination)) {
            this.setToast(null);
            await this.navigator.showModal(destination);
        }
    }

    private buildDestination<Name extends RouteName>(name: Name, props: RouteProps[Name]): Destination {
        return {name, props, title: selectTitle(this.store.getState(), {name, props})};
    }

    private buildRoot(): Root {
        const {sessionStatus, childModeChildId} = this.store.getState();
        if (sessionStatus !== 'signedIn') {
            const name = sessionStatus === 'loading' ? 'Launch' : 'Auth/SignIn';
            return {type: 'stack', destination: this.buildDestination(name, {})};
        }
        if (childModeChildId !== null) {
            return {type: 'stack', destination: this.buildDestination('ChildMode/Home', {childId: childModeChildId})};
        }
        return {type: 'tabs', destinations: tabs.map(({routeName}) => this.buildDestination(routeName, {}))};
    }
}
