export function excludeById<Item extends {id: string}>(items: Item[], excludedItems: Item[]): Item[] {
  return items.filter(item => !excludedItems.some(({id}) => id === item.id));
}
