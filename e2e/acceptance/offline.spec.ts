import type {Locator} from '@playwright/test';
import type {App} from '../support/App';
import {expect, test} from '../support/fixtures';
import {awardBadge, openCrate, openProfile} from '../support/flows';
import {API_URL} from '../support/servers';

/** The server handles the first request of each method, and the app gets no response. Returns the methods sent. */
async function dropFirstAwardResponses(app: App) {
    const sentMethods: string[] = [];
    app.allowConsoleError(/ERR_CONNECTION_RESET.*\/awards/);
    await app.page.route(`${API_URL}/awards{,/*}`, async route => {
        const method = route.request().method();
        const response = await route.fetch();
        await (sentMethods.includes(method) ? route.fulfill({response}) : route.abort('connectionreset'));
        sentMethods.push(method);
    });
    return sentMethods;
}

/** Returns a handle to every accessible label that `control` has from now on. */
function recordLabels(control: Locator) {
    return control.evaluateHandle(element => {
        const labels = [element.ariaLabel];
        new MutationObserver(() => labels.push(element.ariaLabel)).observe(element, {attributeFilter: ['aria-label']});
        return labels;
    });
}

test('check 11: an award made in airplane mode syncs, and counts once opened', async ({parent, launchApp}) => {
    const mia = await parent.createChild();
    const app = await launchApp(parent);
    await app.setNextRarity('common');
    await app.enableAirplaneMode();
    await awardBadge(app, 'Mia', 'Carrot');
    expect(await parent.readHistory(mia)).toMatchObject({awards: []});

    await app.disableAirplaneMode();
    await expect.poll(() => parent.readHistory(mia)).toMatchObject({awards: [{state: 'sealed'}]});
    await openCrate(app, 'Mia');
    await app.tapControl('Hooray!');

    await expect(app.getControl('Mia, 10 points')).toBeVisible();
    await expect.poll(() => parent.readHistory(mia)).toMatchObject({child: {balance: 10}});
});

test('a crate awarded and opened offline keeps its rarity, fact and amount', async ({parent, launchApp}) => {
    const mia = await parent.createChild();
    const app = await launchApp(parent);
    await app.setNextRarity('superRare');
    await app.enableAirplaneMode();
    await awardBadge(app, 'Mia', 'Carrot');
    await openCrate(app, 'Mia');
    await expect(app.screen.getByTestId('rarity')).toHaveText('SUPER RARE ×3');
    await expect(app.getText('+30')).toBeVisible();
    const triviaShown = await app.screen.getByTestId('fact').innerText();
    await app.tapControl('Hooray!');

    await app.disableAirplaneMode();

    await expect
        .poll(() => parent.readHistory(mia))
        .toMatchObject({awards: [{state: 'opened', rarity: 'superRare', amount: 30, triviaShown}]});
    await expect(app.getControl('Mia, 30 points')).toBeVisible();
});

test('requests replayed after lost responses count once, and the balance never moves', async ({parent, launchApp}) => {
    const mia = await parent.createChild();
    const app = await launchApp(parent);
    await app.setNextRarity('common');
    await app.enableAirplaneMode();
    await awardBadge(app, 'Mia', 'Carrot');
    await openCrate(app, 'Mia');
    await app.tapControl('Hooray!');
    const cardLabels = await recordLabels(app.getControl('Mia, 10 points'));
    const sentMethods = await dropFirstAwardResponses(app);

    await app.disableAirplaneMode();
    await expect.poll(() => sentMethods).toEqual(['POST', 'POST', 'PATCH', 'PATCH']);
    await openProfile(app, 'Mia', 'History');

    await expect(app.getControl(/^Carrot/)).not.toContainText('Waiting to send');
    expect(await cardLabels.jsonValue()).toEqual(['Mia, 10 points']);
    expect(await parent.readHistory(mia)).toMatchObject({awards: [{amount: 10}], child: {balance: 10}});
});

test('a queued award survives a restart', async ({parent, launchApp}) => {
    const mia = await parent.createChild();
    const app = await launchApp(parent);
    await app.blockApi();
    await awardBadge(app, 'Mia', 'Carrot');

    await app.startProcess();
    await expect(app.getText('1 crate to open!')).toBeVisible();
    await app.unblockApi();

    await expect.poll(() => parent.readHistory(mia)).toMatchObject({awards: [{badgeId: 'carrot'}]});
});

test('the app starts from its cache when the API is unreachable', async ({parent, launchApp}) => {
    await parent.createOpenedAward(await parent.createChild(), {baseAmount: 40});
    const app = await launchApp(parent);
    await app.blockApi();

    await app.startProcess();

    await expect(app.getControl('Mia, 40 points')).toBeVisible();
    await expect(app.getText(/^We couldn't reach Nibblecrate/)).toBeVisible();
    await expect(app.getText("You're offline")).toBeHidden();
});
