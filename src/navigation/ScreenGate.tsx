import {type ReactNode, useState} from 'react';
import {useAppState, useServices} from '../hooks/useApp';
import {useNavigation} from '../hooks/useNavigation';
import {useScreen, useScreenListener, useScreenTitle} from '../hooks/useScreen';
import {ChildUnavailable} from '../screens/Errors/ChildUnavailable';
import {Launch} from '../screens/Launch';
import {selectChild} from '../services/store/selectors';
import {canShowDestination} from './access';
import {ScreenVisibilityContext} from './contexts';
import {selectTitle} from './Router';
import {routes} from './routes';

/**
 * Handles the top bar's title and close requests, and renders `children` only while their audience and child are
 * current. A screen can therefore rely on the user, and on the child in its props.
 */
export function ScreenGate({children}: {children: ReactNode}) {
    const {destination, hasUnsavedChanges} = useScreen();
    const {childId} = destination.props;
    const hasChildTitle = typeof routes[destination.name].title === 'function';
    const {dialogs} = useServices().device;
    const {closeScreen} = useNavigation();
    const isPermitted = useAppState(state => canShowDestination(state, destination));
    const isChildMissing = useAppState(state => childId !== undefined && !selectChild(state, childId));
    const [isVisible, setIsVisible] = useState(true);

    async function handleCloseRequest() {
        const shouldClose =
            !hasUnsavedChanges.current ||
            (await dialogs.confirmAction({
                title: 'Discard your changes?',
                message: "What you've entered here hasn't been saved.",
                confirmLabel: 'Discard',
                cancelLabel: 'Keep editing',
                isDestructive: true,
            }));
        if (shouldClose) {
            await closeScreen();
        }
    }

    useScreenTitle(useAppState(state => (hasChildTitle ? selectTitle(state, destination) : undefined)));
    useScreenListener({onCloseRequest: handleCloseRequest, onVisibilityChange: setIsVisible});

    if (!isPermitted) {
        return <Launch />;
    }
    return (
        <ScreenVisibilityContext value={isVisible}>
            {isChildMissing ? <ChildUnavailable /> : children}
        </ScreenVisibilityContext>
    );
}
