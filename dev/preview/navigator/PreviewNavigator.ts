import type {ComponentType} from 'react';
import {createStore} from 'zustand/vanilla';
import type {Destination, HostProps, Navigator, Root, ScreenListener} from '../../../src/navigation/Navigator';
import type {RouteName} from '../../../src/navigation/routeProps';
import type {Unsubscribe} from '../../../src/services/device';

export interface ScreenEntry extends HostProps {
    title: string | undefined;
    closeLabel: string;
}

interface Layout {
    /** One stack a tab, or a single stack. */
    rootStacks: ScreenEntry[][];
    tabIndex: number;
    modalStacks: ScreenEntry[][];
}

export function findVisibleEntry({rootStacks, tabIndex, modalStacks}: Layout): ScreenEntry | undefined {
    return (modalStacks.at(-1) ?? rootStacks[tabIndex])?.at(-1);
}

/** Keeps the stacks that `NavigatorView` draws. */
export class PreviewNavigator implements Navigator {
    readonly layout = createStore<Layout>(() => ({rootStacks: [], tabIndex: 0, modalStacks: []}));
    readonly hosts = new Map<RouteName, ComponentType<HostProps>>();
    private readonly subscriptions = new Set<{componentId: string; listener: ScreenListener}>();
    private entryCount = 0;

    notifyScreen(componentId: string, notify: (listener: ScreenListener) => void): void {
        [...this.subscriptions]
            .filter(subscription => subscription.componentId === componentId)
            .forEach(({listener}) => notify(listener));
    }

    subscribeToScreen(componentId: string, listener: ScreenListener): Unsubscribe {
        const subscription = {componentId, listener};
        this.subscriptions.add(subscription);
        return () => this.subscriptions.delete(subscription);
    }

    registerScreen(name: RouteName, Host: ComponentType<HostProps>): void {
        this.hosts.set(name, Host);
    }

    onLaunch(listener: () => void): void {
        listener();
    }

    async setRoot(root: Root): Promise<void> {
        const destinations = root.type === 'tabs' ? root.destinations : [root.destination];
        const rootStacks = destinations.map(destination => [this.createEntry(destination, false)]);
        this.layout.setState({rootStacks, tabIndex: 0, modalStacks: []});
    }

    async pushScreen(componentId: string, destination: Destination): Promise<void> {
        this.updateStack(componentId, stack => [...stack, this.createEntry(destination, false)]);
    }

    async popScreen(componentId: string): Promise<void> {
        this.updateStack(componentId, stack => stack.slice(0, -1));
    }

    async popToRoot(componentId: string): Promise<void> {
        this.updateStack(componentId, stack => stack.slice(0, 1));
    }

    async showModal(destination: Destination): Promise<void> {
        const entry = this.createEntry(destination, true);
        this.layout.setState(({modalStacks}) => ({modalStacks: [...modalStacks, [entry]]}));
    }

    async dismissModal(componentId: string): Promise<void> {
        this.layout.setState(({modalStacks}) => ({
            modalStacks: modalStacks.filter(stack => !containsEntry(stack, componentId)),
        }));
    }

    setTitle(componentId: string, title: string): void {
        this.updateEntry(componentId, {title});
    }

    setCloseLabel(componentId: string, closeLabel: string): void {
        this.updateEntry(componentId, {closeLabel});
    }

    /** The preview has no closing gesture, and its back arrow always calls `onCloseRequest`. */
    setCloseGuard(): void {}

    private createEntry(destination: Destination, isModalRoot: boolean): ScreenEntry {
        this.entryCount += 1;
        const componentId = `screen${this.entryCount}`;
        return {componentId, destination, isModalRoot, title: destination.title, closeLabel: 'Cancel'};
    }

    private updateEntry(componentId: string, changes: Partial<ScreenEntry>): void {
        this.updateStack(componentId, stack =>
            stack.map(entry => (entry.componentId === componentId ? {...entry, ...changes} : entry)),
        );
    }

    private updateStack(componentId: string, update: (stack: ScreenEntry[]) => ScreenEntry[]): void {
        const updateIfOwner = (stack: ScreenEntry[]) => (containsEntry(stack, componentId) ? update(stack) : stack);
        this.layout.setState(({rootStacks, modalStacks}) => ({
            rootStacks: rootStacks.map(updateIfOwner),
            modalStacks: modalStacks.map(updateIfOwner),
        }));
    }
}

function containsEntry(stack: ScreenEntry[], componentId: string): boolean {
    return stack.some(entry => entry.componentId === componentId);
}
