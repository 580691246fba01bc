/** Fails a test that logs a warning or an error. The fake crash reporter logs too, so a reported defect fails as well. */
import {format} from 'util';

const messages = [];

function recordMessage(...values) {
    messages.push(format(...values));
}

function assertNoMessages() {
    if (messages.length > 0) {
        throw new Error(`console.warn or console.error was called:\n${messages.splice(0).join('\n\n')}`);
    }
}

console.warn = recordMessage;
console.error = recordMessage;

afterEach(assertNoMessages);
afterAll(assertNoMessages);
