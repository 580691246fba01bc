import {DEMO_PARENT} from '../support/Account';
import {test} from '../support/fixtures';
import {fillStudioForm, pickBadge} from '../support/flows';
import {captureScreen} from './captureScreen';

const DEMO_SHARE_CODE = 'GRAN2468';

test('the Badges tab', async ({launchApp}) => {
    const app = await launchApp(DEMO_PARENT);
    await app.tapControl('Badges', 'link');
    await captureScreen(app, 'Badges/List', 'full');
    await app.tapControl(/^Gran/);
    await captureScreen(app, 'Badges/Show', 'custom');
    await app.tapControl('Show its code');
    await captureScreen(app, 'Badges/Share', 'full');
    await app.tapControl('Back');
    await app.tapControl('Back');

    await app.fillField('Search foods and badges', 'xqxq');
    await captureScreen(app, 'Badges/List', 'no-match');
    await pickBadge(app, 'Peanut butter');
    await captureScreen(app, 'Badges/Show', 'catalog');
});

test('the Badge Studio', async ({parent, launchApp}) => {
    const app = await launchApp(parent);
    await app.tapControl('Badges', 'link');
    await app.tapControl('Make a badge');
    await captureScreen(app, 'Badges/New', 'empty');
    await app.tapControl('Create badge');
    await captureScreen(app, 'Badges/New', 'error');

    await app.tapControl('Choose a food');
    await captureScreen(app, 'Foods/Pick', 'full');
    await app.fillField('Search foods', 'Jackfruit bobotie');
    await captureScreen(app, 'Foods/Pick', 'no-match');
    await app.tapControl('Add a missing food');
    await captureScreen(app, 'Foods/New', 'full');
    await app.tapControl('Add food');
    await captureScreen(app, 'Foods/New', 'error', app.screen.getByRole('alert'));
    await app.tapControl('Back');
    await app.tapControl('Cancel');

    await fillStudioForm(app, 'Super Soup');
    await captureScreen(app, 'Badges/New', 'full');
    await app.enableAirplaneMode();
    await app.tapControl('Create badge');
    await captureScreen(app, 'Badges/New', 'offline');
});

test('redeeming a badge', async ({parent, launchApp}) => {
    const app = await launchApp(parent);
    app.allowConsoleError(/status of 404.*\/badges\/preview/);
    await app.tapControl('Badges', 'link');
    await app.tapControl('Redeem a code');
    await captureScreen(app, 'Badges/Redeem', 'empty');
    await app.fillField('Badge code', 'ZZZZZZZZ');
    await app.tapControl('Find badge');
    await captureScreen(app, 'Badges/Redeem', 'error', app.getText('Code not found'));

    await app.fillField('Badge code', '');
    await app.tapControl('Scan a QR code');
    await app.tapDialogButton('Don’t allow');
    await captureScreen(app, 'Badges/Redeem', 'camera-denied');
    await app.tapControl('Scan a QR code');
    await app.tapDialogButton('Allow');
    await captureScreen(app, 'Badges/Redeem', 'scanning');

    await app.fillField('Badge code', DEMO_SHARE_CODE);
    await app.tapControl('Find badge');
    await app.getControl('Add to our catalogue').waitFor();
    await captureScreen(app, 'Badges/Redeem', 'full');
});

test('recipe ideas', async ({launchApp}) => {
    const app = await launchApp(DEMO_PARENT);
    const firstRecipe = app.getControl(/^Open the recipe/).first();
    await app.tapControl('Recipes', 'link');
    await captureScreen(app, 'Recipes/List', 'full');
    await firstRecipe.click();
    await captureScreen(app, 'Recipes/Show', 'full');
    await app.tapControl('Simulate a failure');
    await captureScreen(app, 'Recipes/Show', 'error');
    await app.tapControl('Back');

    await app.enableAirplaneMode();
    await firstRecipe.click();
    await captureScreen(app, 'Recipes/Show', 'offline');
    await app.tapControl('Back');
    await app.fillField('Search ideas by food', 'xqxq');
    await captureScreen(app, 'Recipes/List', 'offline-no-match');
});
