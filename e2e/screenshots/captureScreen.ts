import path from 'node:path';
import type {Locator, Page} from '@playwright/test';
import type {RouteName} from '../../src/navigation/routeProps';
import type {App} from '../support/App';
import {PROJECT_ROOT} from '../support/servers';
import {resetTextScale, scaleText} from './textScale';

const SMALL_PHONE = {width: 320, height: 568};
const LARGE_PHONE = {width: 430, height: 932};

// The small phone already has the narrow and short layouts that large text selects on every phone.
const VARIANTS = [
    {name: 'small-light', viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 1},
    {name: 'small-text-200', viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 2},
    {name: 'small-dark', viewport: SMALL_PHONE, colorScheme: 'dark', fontScale: 1},
    {name: 'large-dark', viewport: LARGE_PHONE, colorScheme: 'dark', fontScale: 1},
    {name: 'large-light', viewport: LARGE_PHONE, colorScheme: 'light', fontScale: 1},
] as const;

/** A list measures its rows and positions them over consecutive frames. */
const LAYOUT_FRAME_COUNT = 4;

async function waitForLayout(page: Page): Promise<void> {
    await page.evaluate(async frameCount => {
        for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
            const loadingImages = Array.from(document.images).filter(image => !image.complete);
            await Promise.allSettled([document.fonts.ready, ...loadingImages.map(image => image.decode())]);
            await new Promise(requestAnimationFrame);
        }
    }, LAYOUT_FRAME_COUNT);
}

/**
 * Saves the visible screen in every variant, as build/screenshots/<variant>/<route>-<state>.png. The screen is
 * scrolled to `anchor`, or to its top.
 */
export async function captureScreen(
    app: App,
    routeName: RouteName,
    stateName: string,
    anchor?: Locator,
): Promise<void> {
    const {page} = app;
    const content = app.screen.getByRole('main');
    const filename = `${routeName.replace('/', '-')}-${stateName}.png`;
    await anchor?.waitFor();

    for (const {name, viewport, colorScheme, fontScale} of VARIANTS) {
        await page.setViewportSize(viewport);
        await page.emulateMedia({colorScheme});
        await waitForLayout(page);
        await scaleText(content, fontScale);
        await waitForLayout(page);
        if (anchor) {
            await anchor.evaluate(element => element.scrollIntoView());
        } else {
            await content.locator('div').evaluateAll(elements => elements.forEach(element => (element.scrollTop = 0)));
        }
        await waitForLayout(page);
        // Scrolling mounts further rows.
        await scaleText(content, fontScale);
        await waitForLayout(page);
        await page.screenshot({path: path.join(PROJECT_ROOT, 'build/screenshots', name, filename)});
        await resetTextScale(content);
    }
}
