import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

// These differ from the ports of `npm run dev`, so that both can run at once.
const API_PORT = process.env.E2E_API_PORT ?? '8400';
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8490';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const BUNDLE_URL = `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=true&lazy=false`;

/** Names the tests' own database on the PostgreSQL server of DATABASE_URL. Each run drops it first. */
function buildDatabaseUrl(): string {
    const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
    url.pathname = `/nibblecrate_e2e_${API_PORT}`;
    return url.href;
}

export const SERVER_ENVIRONMENT = {
    DATABASE_URL: buildDatabaseUrl(),
    HOST: '127.0.0.1',
    PORT: API_PORT,
    PUBLIC_URL: API_URL,
    PREVIEW_PORT,
};

/** Runs one of the server's operator commands on the tests' database. */
export async function runServerCommand(...commandArguments: string[]): Promise<void> {
    await promisify(execFile)(process.execPath, ['scripts/python.js', 'nibblecrate.cli', ...commandArguments], {
        cwd: PROJECT_ROOT,
        env: {...process.env, ...SERVER_ENVIRONMENT},
    });
}
