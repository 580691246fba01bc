import {createScreenHost} from './navigation/createScreenHost';
import {LinkHandler} from './navigation/LinkHandler';
import type {Navigator} from './navigation/Navigator';
import type {RouteName} from './navigation/routeProps';
import {Router} from './navigation/Router';
import {screens} from './screens/screens';
import {createServices, type ServiceDependencies, type Services} from './services/createServices';

interface AppDependencies extends ServiceDependencies {
    navigator: Navigator;
}

/** Builds the app from the dependencies of an entry point. */
export function startApp({navigator, ...serviceDependencies}: AppDependencies): Services {
    const services = createServices(serviceDependencies);
    const router = new Router(navigator, services.store);
    const linkHandler = new LinkHandler(services, router);

    for (const name of Object.keys(screens) as RouteName[]) {
        navigator.registerScreen(name, createScreenHost(name, {services, router}));
    }
    navigator.onLaunch(async () => {
        router.showRoot();
        await services.start();
        await linkHandler.openInitialUrl();
    });
    return services;
}
