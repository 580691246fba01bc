import type {Locator, Page} from '@playwright/test';
import type {Rarity} from '../../src/entities/types';
import {AWARD_ID_SUFFIXES} from './rarity';
import {API_URL, PREVIEW_URL} from './servers';

type Role = Parameters<Locator['getByRole']>[0];

/** The app on one device: a preview page in a browser context of its own. */
export class App {
    /** The top screen. Covered screens stay mounted, as on a phone. */
    readonly screen: Locator;
    readonly dialog: Locator;
    private readonly consoleErrors: string[] = [];
    private readonly allowedErrorPatterns: RegExp[] = [];

    constructor(readonly page: Page) {
        this.screen = page.getByTestId('visibleScreen');
        this.dialog = page.getByRole('dialog');
        page.on('pageerror', error => this.consoleErrors.push(error.stack ?? error.message));
        page.on('console', message => {
            if (['warning', 'error'].includes(message.type())) {
                this.consoleErrors.push(`${message.text()} at ${message.location().url}`);
            }
        });
    }

    /** Chromium logs every failed request, so a test that causes one declares it here. */
    allowConsoleError(pattern: RegExp): void {
        this.allowedErrorPatterns.push(pattern);
    }

    listUnexpectedErrors(): string[] {
        return this.consoleErrors.filter(text => !this.allowedErrorPatterns.some(pattern => pattern.test(text)));
    }

    /** A cold start, optionally from `linkUrl`. Storage is kept. */
    async startProcess(linkUrl?: string): Promise<void> {
        await this.page.goto(linkUrl === undefined ? '/' : `/?link=${encodeURIComponent(linkUrl)}`);
    }

    /** A session pulls when it opens and again when its WebSocket is ready. The second pull follows the first's end. */
    async waitForFirstPull(): Promise<void> {
        let pullCount = 0;
        await this.page.waitForRequest(request => request.url() === `${API_URL}/sync` && ++pullCount === 2);
    }

    getControl(name: string | RegExp, role: Role = 'button'): Locator {
        return this.screen.getByRole(role, {name, exact: true});
    }

    getText(text: string | RegExp): Locator {
        return this.screen.getByText(text, {exact: true});
    }

    async tapControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
        await this.getControl(name, role).click();
    }

    async tapDialogButton(name: string): Promise<void> {
        await this.dialog.getByRole('button', {name, exact: true}).click();
    }

    async fillField(label: string, text: string): Promise<void> {
        await this.getControl(label, 'textbox').fill(text);
    }

    /** Decides the rarity of every award that the app creates until its next start. */
    async setNextRarity(rarity: Rarity): Promise<void> {
        await this.page.evaluate(suffix => {
            const randomUUID = () => Crypto.prototype.randomUUID.call(crypto).slice(0, -8) + suffix;
            Object.assign(crypto, {randomUUID});
        }, AWARD_ID_SUFFIXES[rarity]);
    }

    /** A phone holds its bundle and assets, so the preview's own files are still served, from outside the browser. */
    async enableAirplaneMode(): Promise<void> {
        this.allowConsoleError(/ERR_INTERNET_DISCONNECTED|WebSocket is closed before the connection is established/);
        await this.page.route(`${PREVIEW_URL}/**`, async route => route.fulfill({response: await route.fetch()}));
        await this.page.context().setOffline(true);
    }

    async disableAirplaneMode(): Promise<void> {
        await this.page.context().setOffline(false);
    }

    /** The device stays online, and every HTTP request to the API is refused. */
    async blockApi(): Promise<void> {
        this.allowConsoleError(/ERR_CONNECTION_REFUSED/);
        await this.page.route(`${API_URL}/**`, route => route.abort('connectionrefused'));
    }

    async unblockApi(): Promise<void> {
        await this.page.unroute(`${API_URL}/**`);
    }

    /** Requests to `urlPattern` get no response, so the app waits until its own timeout. */
    async stallRequests(urlPattern: string): Promise<void> {
        await this.page.route(urlPattern, () => {});
    }

    /** Returns every key and value of the app's AsyncStorage as one text. */
    async readStorage(): Promise<string> {
        return JSON.stringify(await this.page.context().storageState({indexedDB: true}));
    }
}
