import {useMemo} from 'react';
import type {RouteName, RouteProps} from '../navigation/routeProps';
import {routes} from '../navigation/routes';
import {useRouter} from './useApp';
import {useScreen} from './useScreen';

type Navigate = <Name extends RouteName>(name: Name, props: RouteProps[Name]) => Promise<void>;

/** Return these promises from a press handler, so that a second tap cannot repeat the transition. */
interface ScreenNavigation {
    /** Pushes or presents, as the route table says. */
    openScreen: Navigate;
    /** Continues the current stack, also with a route that would otherwise start a modal. */
    pushScreen: Navigate;
    closeScreen(): Promise<void>;
    /** Dismisses the whole modal that holds this screen. */
    closeModal(): Promise<void>;
    popToRoot(): Promise<void>;
}

export function useNavigation(): ScreenNavigation {
    const router = useRouter();
    const {componentId, isModalRoot} = useScreen();

    return useMemo(() => {
        const pushScreen: Navigate = (name, props) => router.pushScreen(componentId, name, props);
        const closeModal = () => router.navigator.dismissModal(componentId);
        return {
            pushScreen,
            closeModal,
            openScreen: (name, props) =>
                routes[name].presentation ? router.showModal(name, props) : pushScreen(name, props),
            closeScreen: () => (isModalRoot ? closeModal() : router.navigator.popScreen(componentId)),
            popToRoot: () => router.navigator.popToRoot(componentId),
        };
    }, [router, componentId, isModalRoot]);
}
