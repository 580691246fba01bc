import type {ComponentType} from 'react';
import type {Unsubscribe} from '../services/device';
import type {RouteName} from './routeProps';

export interface Destination {
    name: RouteName;
    props: object & {childId?: string};
    title: string | undefined;
}

/** Tabs, with the first screen of each entry of `tabs`, or a single stack. */
export type Root = {type: 'tabs'; destinations: Destination[]} | {type: 'stack'; destination: Destination};

/** What a navigator passes to each registered screen. */
export interface HostProps {
    componentId: string;
    destination: Destination;
    isModalRoot: boolean;
}

export interface ScreenListener {
    onButtonPress?(): void;
    /** Cancel was pressed, or Back while the screen is guarded. */
    onCloseRequest?(): void;
    onVisibilityChange?(isVisible: boolean): void;
}

/** Stacks, tabs, modals and top bars. Each command resolves when its transition has ended. */
export interface Navigator {
    registerScreen(name: RouteName, Host: ComponentType<HostProps>): void;
    /** `listener` runs whenever the app needs a root: at launch, and when Android recreates the activity. */
    onLaunch(listener: () => void): void;
    /** Also dismisses every modal. */
    setRoot(root: Root): Promise<void>;
    pushScreen(componentId: string, destination: Destination): Promise<void>;
    popScreen(componentId: string): Promise<void>;
    popToRoot(componentId: string): Promise<void>;
    showModal(destination: Destination): Promise<void>;
    dismissModal(componentId: string): Promise<void>;
    setTitle(componentId: string, title: string): void;
    /** Relabels a modal's Cancel button. */
    setCloseLabel(componentId: string, label: string): void;
    /** While guarded, gestures do not close the screen, and Back calls `onCloseRequest`. */
    setCloseGuard(componentId: string, isGuarded: boolean): void;
    subscribeToScreen(componentId: string, listener: ScreenListener): Unsubscribe;
}
