/** True when both lists hold the same references in the same order. */
export function areItemsIdentical(first: unknown[], second: unknown[]): boolean {
    return first === second || (first.length === second.length && first.every((item, index) => item === second[index]));
}
