import { InvalidAnswer } from '../../model/model';

/** Things that a model may point at, by ids that are short enough to copy and mean nothing elsewhere. */
export class Shortlist<Item> {
  private readonly byId: Map<string, Item>;

  constructor(
    private readonly prefix: string,
    items: readonly Item[],
  ) {
    this.byId = new Map(items.map((item, position) => [`${prefix}-${position + 1}`, item]));
  }

  show(describe: (item: Item) => object): object[] {
    return [...this.byId].map(([id, item]) => ({ id, ...describe(item) }));
  }

  pick(id: string): Item {
    const item = this.byId.get(id);
    if (item === undefined) throw new InvalidAnswer(`There is no ${this.prefix} ${JSON.stringify(id)}.`);
    return item;
  }
}
