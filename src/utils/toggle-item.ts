/** Returns `items` without `item` when they include it, and otherwise with `item` appended. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
    return items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
}
