import {execFileSync, spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {setTimeout as sleep} from 'node:timers/promises';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const HOST = '127.0.0.1';
const POLL_INTERVAL_MS = 200;

async function findFreePort(): Promise<number> {
    const server = createServer().listen(0, HOST);
    await once(server, 'listening');
    const {port} = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}

/** Names a new database on the PostgreSQL server of DATABASE_URL. */
function createDatabaseUrl(): string {
    const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
    url.pathname = `/nibblecrate_simulation_${process.pid}`;
    return url.href;
}

async function waitUntilHealthy(server: ChildProcess, apiUrl: string): Promise<void> {
    const isHealthy = (): Promise<boolean> =>
        fetch(`${apiUrl}/health`).then(
            response => response.ok,
            () => false,
        );
    while (!(await isHealthy())) {
        if (server.exitCode !== null || server.signalCode !== null) {
            throw new Error(`the dev server exited with ${server.exitCode ?? server.signalCode}`);
        }
        await sleep(POLL_INTERVAL_MS);
    }
}

/** Runs `task` against a new dev server and database, and removes both afterward, also after Ctrl-C. */
export async function runWithDevServer<T>(task: (apiUrl: string) => Promise<T>): Promise<T> {
    const port = await findFreePort();
    const apiUrl = `http://${HOST}:${port}`;
    const env = {...process.env, DATABASE_URL: createDatabaseUrl(), HOST, PORT: String(port)};
    const options = {cwd: SERVER_DIRECTORY, env};
    const server = spawn(PYTHON_PATH, ['-m', 'dev'], {...options, stdio: ['ignore', 'ignore', 'pipe']});
    await once(server, 'spawn');
    const exit = once(server, 'exit');
    createInterface(server.stderr).on('line', line => line.startsWith('INFO') || console.error(line));
    const interruption = once(process, 'SIGINT').then(() => Promise.reject(new Error('interrupted by SIGINT')));
    try {
        return await Promise.race([waitUntilHealthy(server, apiUrl).then(() => task(apiUrl)), interruption]);
    } finally {
        server.kill('SIGKILL');
        await exit;
        execFileSync(PYTHON_PATH, ['-m', 'dev.drop_database'], options);
    }
}
