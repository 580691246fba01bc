import type {SecureStorage} from '../../src/services/device';

export class FakeSecureStorage implements SecureStorage {
    readonly entries = new Map<string, string>();

    async getItem(key: string): Promise<string | null> {
        return this.entries.get(key) ?? null;
    }

    async setItem(key: string, value: string): Promise<void> {
        this.entries.set(key, value);
    }

    async removeItem(key: string): Promise<void> {
        this.entries.delete(key);
    }
}
