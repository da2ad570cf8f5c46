/** Part of a long list. `next` asks for the part after it, if there is one. */
export type Page<Item> = {items: Item[]; next: string | null};
