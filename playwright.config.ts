import {defineConfig} from '@playwright/test';
import {findChromiumOrExit} from './e2e/support/chromium';
import {API_URL, BUNDLE_URL, PREVIEW_URL, SERVER_ENVIRONMENT} from './e2e/support/servers';

const MINUTE_MS = 60_000;
/** Drops the printed emails and the line for each WebSocket, and keeps warnings and errors. */
const INFO_LOG_FILTER = '2>&1 >/dev/null | grep --line-buffered -v ^INFO >&2';

export default defineConfig({
    outputDir: 'build/playwright',
    reporter: 'list',
    reportSlowTests: null,
    fullyParallel: true,
    workers: 2,
    retries: 0,
    timeout: 3 * MINUTE_MS,
    expect: {timeout: MINUTE_MS / 2},
    use: {
        baseURL: PREVIEW_URL,
        launchOptions: {executablePath: findChromiumOrExit()},
        viewport: {width: 390, height: 844},
        locale: 'en-GB',
        timezoneId: 'UTC',
        actionTimeout: MINUTE_MS / 2,
        screenshot: 'only-on-failure',
    },
    projects: [
        {name: 'acceptance', testDir: 'e2e/acceptance'},
        {name: 'screenshots', testDir: 'e2e/screenshots', timeout: 10 * MINUTE_MS},
        {name: 'benchmark', testDir: 'e2e/benchmark', timeout: 30 * MINUTE_MS, workers: 1},
    ],
    webServer: [
        {
            name: 'server',
            command: `node scripts/python.js dev.drop_database && npm run --silent dev:server ${INFO_LOG_FILTER}`,
            url: `${API_URL}/health`,
            env: SERVER_ENVIRONMENT,
            timeout: 2 * MINUTE_MS,
        },
        {
            name: 'preview',
            command: 'npm run --silent dev:preview',
            url: BUNDLE_URL,
            env: SERVER_ENVIRONMENT,
            timeout: 10 * MINUTE_MS,
        },
    ],
});
