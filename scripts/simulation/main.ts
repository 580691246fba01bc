/** Drives the app's real store, queue and sync against the real server under faults. Exits with 1 on a violation. */
import {parseArgs} from 'node:util';

import {runWithDevServer} from './devServer';
import {Family} from './Family';
import {Simulation} from './Simulation';

const MAX_PRINTED_VIOLATIONS = 10;

async function main(): Promise<void> {
    const {values} = parseArgs({
        options: {operations: {type: 'string', default: '300'}, seed: {type: 'string', default: '1'}},
    });
    const operationCount = Number(values.operations);
    if (!Number.isInteger(operationCount) || operationCount < 1) {
        throw new Error(`--operations must be a positive integer, not ${values.operations}`);
    }

    const {eventCounts, violations} = await runWithDevServer(async apiUrl => {
        const simulation = new Simulation(apiUrl, await Family.createFamily(apiUrl), values.seed);
        await simulation.runSimulation(operationCount);
        return simulation.report;
    });

    console.table(Object.fromEntries([...eventCounts].sort()));
    if (violations.length > 0) {
        throw new Error(`seed ${values.seed}:\n${violations.slice(0, MAX_PRINTED_VIOLATIONS).join('\n')}`);
    }
    console.log(`Seed ${values.seed}: every invariant held over ${operationCount} operations.`);
}

main().catch(error => {
    console.error(error);
    process.exit(1);
});
