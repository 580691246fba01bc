import {existsSync} from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function listCandidatePaths(): string[] {
    const {CHROMIUM_PATH, PATH = ''} = process.env;
    if (CHROMIUM_PATH) {
        return [CHROMIUM_PATH];
    }
    const directories = PATH.split(path.delimiter);
    return [...COMMAND_NAMES.flatMap(name => directories.map(directory => path.join(directory, name))), ...MACOS_PATHS];
}

export function findChromiumOrExit(): string {
    const executablePath = listCandidatePaths().find(existsSync);
    if (executablePath === undefined) {
        console.error('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
        process.exit(1);
    }
    return executablePath;
}
