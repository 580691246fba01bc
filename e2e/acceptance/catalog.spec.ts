import {DateTime} from 'luxon';
import type {App} from '../support/App';
import {expect, test} from '../support/fixtures';
import {openProfileMenu} from '../support/flows';
import {runServerCommand} from '../support/servers';

/** The list recycles its rows, so their order in the document is not their order on the screen. */
function readFirstResultLabel(app: App) {
    return app.getText('Best matches').evaluate(heading => {
        const {left, bottom} = heading.getBoundingClientRect();
        return document.elementFromPoint(left + 40, bottom + 50)?.closest('[role=button]')?.ariaLabel;
    });
}

test('check 6: excluding peanuts removes the peanut badges from the picker', async ({parent, launchApp}) => {
    await parent.createChild();
    const app = await launchApp(parent);
    await app.tapControl('Award Mia a badge');
    await app.fillField('Search foods and badges', 'peanut');
    await expect(app.getControl(/^Peanut/)).toHaveCount(2);
    await app.tapControl('Cancel');

    await openProfileMenu(app, 'Mia');
    await app.tapControl(/^Food settings/);
    await app.tapControl('Peanuts', 'checkbox');
    await app.tapControl('Save');
    await app.getControl('About Mia', 'heading').waitFor();
    await app.tapControl('Back');
    await app.tapControl('Back');
    await app.tapControl('Award Mia a badge');
    await app.fillField('Search foods and badges', 'peanut');

    await expect(app.getText('Mia is allergic to peanuts')).toBeVisible();
    await expect(app.getText('Left out for Mia: Peanuts')).toBeVisible();
    await expect(app.getControl(/^Peanut/)).toHaveCount(0);
});

test('check 7: a limited badge leaves the picker when its window was yesterday only', async ({parent, launchApp}) => {
    const yesterday = DateTime.now().minus({days: 1}).toISODate();
    const tomorrow = DateTime.now().plus({days: 1}).toISODate();
    await runServerCommand('set-badge-window', 'limited-pumpkin-patch', yesterday, tomorrow);
    await parent.createChild();
    const app = await launchApp(parent);
    await app.tapControl('Award Mia a badge');
    await app.fillField('Search foods and badges', 'pumpkin');
    await expect(app.getControl('Pumpkin Patch')).toBeVisible();

    await runServerCommand('set-badge-window', 'limited-pumpkin-patch', yesterday, yesterday);
    await Promise.all([app.waitForFirstPull(), app.startProcess()]);
    await app.tapControl('Award Mia a badge');
    await app.fillField('Search foods and badges', 'pumpkin');

    await expect(app.getControl('Pumpkin')).toBeVisible();
    await expect(app.getControl('Pumpkin Patch')).toBeHidden();
});

for (const {query, expectedLabel} of [
    {query: 'brocoli', expectedLabel: 'Broccoli'},
    {query: 'CARROTS ', expectedLabel: 'Carrot'},
    {query: 'zucchini', expectedLabel: 'Courgette'},
]) {
    test(`a search for "${query}" finds ${expectedLabel} first`, async ({parent, launchApp}) => {
        await parent.createChild();
        const app = await launchApp(parent);
        await app.tapControl('Award Mia a badge');

        await app.fillField('Search foods and badges', query);

        await expect.poll(() => readFirstResultLabel(app)).toBe(expectedLabel);
    });
}
