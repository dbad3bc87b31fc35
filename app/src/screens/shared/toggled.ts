/** The list with the item added, or without it if it was there. */
export function toggled<Item>(list: readonly Item[], item: Item): Item[] {
  return list.includes(item) ? list.filter(other => other !== item) : [...list, item];
}
