import {Router} from '../../src/navigation/Router';
import {routes} from '../../src/navigation/routes';
import {createAppStore} from '../../src/services/store/appState';

const CHILD_MODE_STATE = {sessionStatus: 'signedIn', childModeChildId: 'mia'};
const CHILD_MODE_ROUTES = [
    'ChildMode/Badges',
    'ChildMode/Home',
    'ChildMode/Leaderboard',
    'ChildMode/Leave',
    'ChildMode/Quests',
    'ChildMode/Recipes',
    'ChildMode/Rewards',
    'Children/Badge',
    'Crates/Open',
    'Launch',
    'Pin/Reset',
    'Recipes/Show',
    'Rewards/Redeem',
];

describe.each([
    ['pushScreen', (router, name, props) => router.pushScreen('component', name, props)],
    ['showModal', (router, name, props) => router.showModal(name, props)],
])('%s', (commandName, openRoute) => {
    /** Tries every route with `props`, and returns the sorted names of those that reach the navigator. */
    async function listOpenedRoutes(state, props) {
        const store = createAppStore();
        store.setState(state);
        const runCommand = jest.fn();
        const router = new Router({[commandName]: runCommand}, store);
        for (const name of Object.keys(routes)) {
            await openRoute(router, name, props);
        }
        return runCommand.mock.calls.map(args => args.at(-1).name).sort();
    }

    test('opens only the sign-in routes while signed out', async () => {
        const openedRoutes = await listOpenedRoutes({sessionStatus: 'signedOut'}, {});

        expect(openedRoutes).toEqual(['Auth/Code', 'Auth/Email', 'Auth/SignIn', 'Launch']);
    });

    test("opens only the child's own routes and the PIN prompts in child mode", async () => {
        const openedRoutes = await listOpenedRoutes(CHILD_MODE_STATE, {childId: 'mia'});

        expect(openedRoutes).toEqual(CHILD_MODE_ROUTES);
    });

    test('opens no route about another child in child mode', async () => {
        const openedRoutes = await listOpenedRoutes(CHILD_MODE_STATE, {childId: 'leo'});

        expect(openedRoutes).toEqual([]);
    });

    test('opens no further route in child mode when childId is left out', async () => {
        const openedRoutes = await listOpenedRoutes(CHILD_MODE_STATE, {});

        expect(openedRoutes).toEqual(CHILD_MODE_ROUTES);
    });
});
