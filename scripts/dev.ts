/** Starts the dev server, Metro for the phone and the browser preview, and stops all three when one ends. */
import {setTimeout as sleep} from 'node:timers/promises';
import concurrently from 'concurrently';

const POLL_INTERVAL_MS = 500;
const apiUrl = `http://127.0.0.1:${process.env.PORT ?? 8000}`;
const previewUrl = `http://localhost:${process.env.PREVIEW_PORT ?? 8090}`;

async function waitUntilServed(url: string): Promise<void> {
    const isServed = () =>
        fetch(url).then(
            response => response.ok,
            () => false,
        );
    while (!(await isServed())) {
        await sleep(POLL_INTERVAL_MS);
    }
}

async function printAddresses(): Promise<void> {
    console.log(`Building the preview at ${previewUrl}. The first build takes about a minute.`);
    await Promise.all([
        waitUntilServed(`${apiUrl}/health`),
        waitUntilServed(`${previewUrl}/dev/preview/index.bundle?platform=web&dev=true&lazy=false`),
    ]);
    console.log(`
Nibblecrate is ready. Press Ctrl-C to stop.

  Preview   ${previewUrl}
  API       ${apiUrl}
  Metro     http://localhost:8081 (for npm run ios and npm run android)

  In the preview, press any "Continue with" button and choose Demo parent (PIN 1234), Demo therapist or New account.
  On a phone, sign in by email as alex@example.com or dr.patel@example.com. The code is printed here.
`);
}

const {result} = concurrently(
    [
        {name: 'server', command: 'npm run --silent dev:server'},
        {name: 'metro', command: 'npm run --silent start -- --no-interactive'},
        {name: 'preview', command: 'npm run --silent dev:preview'},
    ],
    {killOthersOn: ['failure', 'success'], prefixColors: 'auto'},
);
result.then(
    () => process.exit(0),
    () => process.exit(1),
);
printAddresses();
