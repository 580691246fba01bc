/** Returns the `values` that differ from `original`, so that saving a form cannot undo another adult's edit. */
export function pickChanges<Values extends object>(original: NoInfer<Values>, values: Values): Partial<Values> {
    const changes: Partial<Values> = {};
    for (const key in values) {
        if (values[key] !== original[key]) {
            changes[key] = values[key];
        }
    }
    return changes;
}
