import * as v from 'valibot';

/** Returns null when `text` is absent, is not JSON or does not match `schema`. */
export function parseJson<T>(text: string | null | undefined, schema: v.GenericSchema<T>): T | null {
    try {
        return text ? v.parse(schema, JSON.parse(text)) : null;
    } catch {
        return null;
    }
}
