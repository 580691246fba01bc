import type {KeyValueStorage} from '../../src/services/device';

export class FakeStorage implements KeyValueStorage {
    readonly entries = new Map<string, string>();
    isDiskFull = false;

    async getMany(keys: string[]): Promise<Record<string, string | null>> {
        return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
    }

    async setMany(entries: Record<string, string>): Promise<void> {
        if (this.isDiskFull) {
            throw new Error('database or disk is full');
        }
        Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value));
    }

    async removeMany(keys: string[]): Promise<void> {
        keys.forEach(key => this.entries.delete(key));
    }

    async getAllKeys(): Promise<string[]> {
        return [...this.entries.keys()];
    }
}
