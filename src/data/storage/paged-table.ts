const PAGE_SIZE = 50;

/** A collection held in memory and stored in pages. A record keeps its page, so a change rewrites only that. */
export class PagedTable<T extends { id: string }> {
  readonly records: T[] = [];
  private readonly positions = new Map<string, number>();
  private readonly changedPages = new Set<number>();

  constructor(storedPages: readonly (string | null)[]) {
    for (const page of storedPages) this.put(JSON.parse(page ?? '[]'));
    this.markStored();
  }

  get pageCount(): number {
    return Math.ceil(this.records.length / PAGE_SIZE);
  }

  get(id: string): T | undefined {
    return this.records[this.positions.get(id) ?? this.records.length];
  }

  put(records: readonly T[]): void {
    for (const record of records) {
      const position = this.positions.get(record.id) ?? this.records.length;
      this.positions.set(record.id, position);
      this.records[position] = record;
      this.changedPages.add(Math.floor(position / PAGE_SIZE));
    }
  }

  unstoredPages(): [page: number, text: string][] {
    return [...this.changedPages].map((page) => [
      page,
      JSON.stringify(this.records.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE)),
    ]);
  }

  markStored(): void {
    this.changedPages.clear();
  }
}
