import {View} from 'react-native';
import {device, launchSignedIn, parent, server, setOnline} from '../support/app';
import {launchInChildMode, PIN} from '../support/flows';
import {
    enterPin,
    getButton,
    getText,
    listButtonLabels,
    openTab,
    pressButton,
    pressButtons,
    pressControl,
    runUntilIdle,
    screen,
    typeText,
} from '../support/screen';

let child;

beforeEach(() => {
    child = server.addChild(parent);
    device.WebView = props => <View testID="webView" {...props} />;
});

function getWebViewProps() {
    return screen.getByTestId('webView').props;
}

function listRecipeTitles() {
    return listButtonLabels(/^Open the recipe/).map(label => label.replace('Open the recipe for ', ''));
}

async function openIdeas() {
    await launchSignedIn();
    await openTab('Recipes');
}

describe('the list', () => {
    test('asks for a child first', async () => {
        server.deleteChild(child);

        await openIdeas();

        expect(getText('Who are we cooking for?')).toBeOnTheScreen();
    });

    test('tells the adult to check the page and the labels', async () => {
        await openIdeas();

        expect(getText('Ideas for Mia. Always check the recipe page and the labels.')).toBeOnTheScreen();
    });

    test('filters snacks from meals', async () => {
        await openIdeas();

        await pressControl('tab', 'Snacks');

        expect(listRecipeTitles()).toEqual(['Carrot sticks', 'Strawberry dippers']);
    });

    test("follows the chosen child's exclusions", async () => {
        server.addChild(parent, {name: 'Leo', excludedAllergens: ['egg', 'milk']});
        await openIdeas();

        await pressControl('radio', 'Leo');

        expect(listRecipeTitles()).toEqual(['Carrot sticks', 'Strawberry dippers']);
    });

    test('says that ideas are hidden when a search finds none', async () => {
        server.updateChild(child, {excludedAllergens: ['egg']});
        await openIdeas();

        await typeText('Search ideas by food', 'broccoli');

        expect(getText(/1 idea is hidden for Mia\.$/)).toBeOnTheScreen();
    });

    test('makes the badge of an idea the target', async () => {
        await openIdeas();
        await typeText('Search ideas by food', 'zucchini');

        await pressButton('Aim for this');

        expect(getButton('Target')).toBeOnTheScreen();
        expect(child.targetBadgeId).toBe('zucchini');
    });
});

describe('the browser', () => {
    beforeEach(async () => {
        await openIdeas();
        await pressButton('Open the recipe for Carrot sticks');
    });

    test("shows a skeleton while the publisher's page loads", () => {
        expect(getWebViewProps().url).toBe('https://recipes.example.com/carrot-sticks');
        expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
    });

    test('uncovers the loaded page', async () => {
        await runUntilIdle(getWebViewProps().onLoad);

        expect(screen.queryByRole('progressbar')).toBeNull();
    });

    test('reports a page that fails', async () => {
        await runUntilIdle(getWebViewProps().onError);

        expect(getText("The page didn't load")).toBeOnTheScreen();
    });

    test('loads a failed page again on request', async () => {
        await runUntilIdle(getWebViewProps().onError);

        await pressButton('Try again');

        expect(screen.getByTestId('webView')).toBeOnTheScreen();
    });

    test('says that the page needs a connection', async () => {
        await setOnline(false);

        expect(getText('This page needs a connection')).toBeOnTheScreen();
    });

    test("refuses a link that leaves the publisher's site", async () => {
        await runUntilIdle(getWebViewProps().onLoad);
        const checkUrl = jest.fn(getWebViewProps().isUrlAllowed);

        await runUntilIdle(() => checkUrl('https://shop.example.org/'));

        expect(checkUrl).toHaveReturnedWith(false);
        expect(getText("Links to other websites don't open here")).toBeOnTheScreen();
    });

    test('reports a page that redirects to another site', async () => {
        await runUntilIdle(() => getWebViewProps().isUrlAllowed('https://shop.example.org/'));

        expect(getText("The page didn't load")).toBeOnTheScreen();
    });

    test('closes the page when one of its ingredients is excluded', async () => {
        await runUntilIdle(() => server.updateChild(child, {excludedFoodIds: ['cucumber']}));

        expect(getText("This isn't here any more")).toBeOnTheScreen();
    });
});

describe('in child mode, the outside page', () => {
    beforeEach(async () => {
        await launchInChildMode();
        await pressButtons('Ideas', 'Open the recipe for Carrot sticks');
    });

    test('stays closed after a wrong PIN', async () => {
        await enterPin('9999');

        expect(screen.queryByTestId('webView')).toBeNull();
    });

    test('opens after the right PIN', async () => {
        await enterPin(PIN);

        expect(screen.getByTestId('webView')).toBeOnTheScreen();
    });
});
