/** What happened in a run, and which invariants it broke. */
export class Report {
    readonly eventCounts = new Map<string, number>();
    readonly violations: string[] = [];

    countEvent(name: string): void {
        this.eventCounts.set(name, (this.eventCounts.get(name) ?? 0) + 1);
    }

    checkInvariant(holds: boolean, violation: string): void {
        if (!holds) {
            this.violations.push(violation);
        }
    }
}
