import {Keyboard} from 'react-native';
import {type Layout, Navigation, type Options} from 'react-native-navigation';
import {barIcons} from '../../navigation/barIcons';
import type {Destination, Navigator, Root} from '../../navigation/Navigator';
import {tabs} from '../../navigation/routes';
import {
    ACTION_BUTTON_ID,
    buildButton,
    buildCloseGuardOptions,
    buildDefaultOptions,
    buildScreenOptions,
    CLOSE_BUTTON_ID,
} from './options';

function buildComponent(destination: Destination, isModalRoot: boolean, extraOptions?: Options) {
    return {
        component: {
            name: destination.name,
            passProps: {destination, isModalRoot},
            options: {...buildScreenOptions(destination, isModalRoot), ...extraOptions},
        },
    };
}

function buildRootLayout(root: Root): Layout {
    if (root.type === 'stack') {
        return {stack: {children: [buildComponent(root.destination, false)]}};
    }
    const children = root.destinations.map(destination => {
        const tab = tabs.find(({routeName}) => routeName === destination.name);
        const bottomTab = tab && {text: tab.label, icon: barIcons[tab.iconName], testID: `tab${tab.label}`};
        return {stack: {children: [buildComponent(destination, false)], options: {bottomTab}}};
    });
    return {bottomTabs: {children, options: {hardwareBackButton: {bottomTabsOnPress: 'first'}}}};
}

export function createNativeNavigator(): Navigator {
    return {
        registerScreen(name, Host) {
            Navigation.registerComponent(name, () => Host);
        },
        onLaunch(listener) {
            Navigation.events().registerAppLaunchedListener(() => {
                Navigation.setDefaultOptions(buildDefaultOptions());
                listener();
            });
        },
        async setRoot(root) {
            await Navigation.setRoot({root: buildRootLayout(root)});
        },
        async pushScreen(componentId, destination) {
            // On Android, a transition leaves the keyboard of the covered screen open.
            Keyboard.dismiss();
            await Navigation.push(componentId, buildComponent(destination, false, {bottomTabs: {visible: false}}));
        },
        async popScreen(componentId) {
            await Navigation.pop(componentId);
        },
        async popToRoot(componentId) {
            await Navigation.popToRoot(componentId);
        },
        async showModal(destination) {
            Keyboard.dismiss();
            await Navigation.showModal({stack: {children: [buildComponent(destination, true)]}});
        },
        async dismissModal(componentId) {
            await Navigation.dismissModal(componentId);
        },
        setTitle(componentId, text) {
            Navigation.mergeOptions(componentId, {topBar: {title: {text}}});
        },
        setCloseLabel(componentId, label) {
            Navigation.mergeOptions(componentId, {topBar: {leftButtons: [buildButton(CLOSE_BUTTON_ID, {label})]}});
        },
        setCloseGuard(componentId, isGuarded) {
            Navigation.mergeOptions(componentId, buildCloseGuardOptions(isGuarded));
        },
        subscribeToScreen(componentId, listener) {
            const subscription = Navigation.events().registerComponentListener(
                {
                    componentDidAppear: () => listener.onVisibilityChange?.(true),
                    componentDidDisappear: () => listener.onVisibilityChange?.(false),
                    // Every other id is Cancel, the back arrow or Android's Back button.
                    navigationButtonPressed: ({buttonId}) =>
                        buttonId === ACTION_BUTTON_ID ? listener.onButtonPress?.() : listener.onCloseRequest?.(),
                },
                componentId,
            );
            return () => subscription.remove();
        },
    };
}
