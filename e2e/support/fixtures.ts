import {test as baseTest, expect, type BrowserContextOptions} from '@playwright/test';
import {Account} from './Account';
import {App} from './App';
import {signIn} from './flows';
import {BUNDLE_URL} from './servers';

interface Fixtures {
    /** An option: the build that the page loads. */
    bundleUrl: string;
    /** Alex, a new account without children. Tests share the server but no account, so they run in any order. */
    parent: Account;
    /** Starts the app on a new device, and with an `account` signs in and waits for its data. */
    launchApp: (account?: Pick<Account, 'identityToken'>, contextOptions?: BrowserContextOptions) => Promise<App>;
}

export const test = baseTest.extend<Fixtures>({
    bundleUrl: [BUNDLE_URL, {option: true}],

    parent: async ({}, provideFixture) => provideFixture(await Account.create('Alex')),

    launchApp: async ({browser, bundleUrl}, provideFixture) => {
        const apps: App[] = [];

        await provideFixture(async (account, contextOptions) => {
            const context = await browser.newContext(contextOptions);
            await context.route(BUNDLE_URL, route => route.continue({url: bundleUrl}));
            const app = new App(await context.newPage());
            apps.push(app);
            await app.startProcess();
            if (account) {
                await Promise.all([app.waitForFirstPull(), signIn(app, account)]);
            }
            return app;
        });

        const unexpectedErrors = apps.flatMap(app => app.listUnexpectedErrors());
        for (const {page} of apps) {
            await page.unrouteAll({behavior: 'ignoreErrors'});
            await page.context().close();
        }
        expect(unexpectedErrors, 'console warnings, console errors and page errors').toEqual([]);
    },
});

export {expect};
