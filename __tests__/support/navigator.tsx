import {memo, useEffect, useState} from 'react';
import {createNativeNavigator} from '../../src/native/navigation/createNativeNavigator';
import {tabs} from '../../src/navigation/routes';

const LAZY_ROUTE_NAMES = tabs.slice(1).map(({routeName}) => routeName);

function createLazyHost(Host, navigator) {
    return function LazyHost(props) {
        const [hasAppeared, setHasAppeared] = useState(false);
        useEffect(
            () => navigator.subscribeToScreen(props.componentId, {onVisibilityChange: () => setHasAppeared(true)}),
            [props.componentId],
        );
        return hasAppeared ? <Host {...props} /> : null;
    };
}

/**
 * The real adapter, with two behaviors of a phone that the library's mock lacks: a tab mounts when it is first shown,
 * and a transition does not render the other screens again.
 */
export function createTestNavigator() {
    const navigator = createNativeNavigator();
    return {
        ...navigator,
        registerScreen(name, Host) {
            const isLazy = LAZY_ROUTE_NAMES.includes(name);
            navigator.registerScreen(name, memo(isLazy ? createLazyHost(Host, navigator) : Host));
        },
    };
}
