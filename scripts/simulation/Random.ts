import {createHash} from 'node:crypto';

/** A seeded generator: each value is a hash of the seed and a counter. */
export class Random {
    private counter = 0;

    constructor(private readonly seed: string) {}

    /** Returns a number that is at least 0 and less than 1. */
    drawFraction(): number {
        return createHash('sha256').update(`${this.seed}:${this.counter++}`).digest().readUInt32BE() / 2 ** 32;
    }

    drawBoolean(probability: number): boolean {
        return this.drawFraction() < probability;
    }

    /** Both bounds are inclusive. */
    drawInteger(min: number, max: number): number {
        return min + Math.floor(this.drawFraction() * (max - min + 1));
    }

    drawItem<T>(items: readonly T[]): T | undefined {
        return items[this.drawInteger(0, items.length - 1)];
    }
}
