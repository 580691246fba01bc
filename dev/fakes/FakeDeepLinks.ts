import type {DeepLinks} from '../../src/services/device';
import {Emitter} from './Emitter';

export class FakeDeepLinks extends Emitter<string> implements DeepLinks {
    initialUrl: string | null = null;

    async getInitialUrl(): Promise<string | null> {
        return this.initialUrl;
    }
}
