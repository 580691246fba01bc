/** Removes `item` when `items` has it, and otherwise appends it. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
    return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

/** Groups keep the order of their first items. */
export function groupItems<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, [Item, ...Item[]]> {
    const groups = new Map<Key, [Item, ...Item[]]>();
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key);
        if (group) {
            group.push(item);
        } else {
            groups.set(key, [item]);
        }
    }
    return groups;
}

export function chunkItems<Item>(items: Item[], chunkSize: number): Item[][] {
    const chunkCount = Math.ceil(items.length / chunkSize);
    return Array.from({length: chunkCount}, (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize));
}
