import {randomUUID} from 'node:crypto';
import {API_URL} from './servers';

export function createEmailAddress(): string {
    return `sam.${randomUUID().slice(0, 8)}@example.com`;
}

async function findInLatestEmail(address: string, pattern: RegExp): Promise<string> {
    const response = await fetch(`${API_URL}/dev/emails?${new URLSearchParams({to: address})}`);
    const emails: {text: string}[] = await response.json();
    const match = emails.at(-1)?.text.match(pattern);
    if (!match) {
        throw new Error(`the latest of ${emails.length} emails to ${address} does not match ${pattern}`);
    }
    return match[0];
}

export function readEmailedLink(address: string): Promise<string> {
    return findInLatestEmail(address, /^http\S+$/m);
}

export function readEmailedCode(address: string): Promise<string> {
    return findInLatestEmail(address, /^[0-9A-Z]{8,12}$/m);
}
