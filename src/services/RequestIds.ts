import {v4 as createUuid} from 'uuid';

/** Gives a repeated create request the id of its failed attempt, so that a lost response creates no duplicate. */
export class RequestIds {
    private readonly idsByBody = new Map<string, string>();

    async sendWithId<T>(body: object, sendRequest: (id: string) => Promise<T>): Promise<T> {
        const key = JSON.stringify(body);
        const id = this.idsByBody.get(key) ?? createUuid();
        this.idsByBody.set(key, id);
        const result = await sendRequest(id);
        this.idsByBody.delete(key);
        return result;
    }
}
