export interface KeyValueStore {
  keys(): Promise<string[]>;
  getMany(keys: string[]): Promise<(string | undefined)[]>;
  setMany(entries: [string, string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** JSON values under one prefix of a store. */
export class Shelf {
  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
  ) {}

  within(name: string): Shelf {
    return new Shelf(this.store, `${this.prefix}${name}/`);
  }

  async get<Value>(name: string): Promise<Value | undefined> {
    const [json] = await this.store.getMany([this.prefix + name]);
    return json === undefined ? undefined : (JSON.parse(json) as Value);
  }

  async names(): Promise<string[]> {
    return (await this.store.keys())
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  async all<Value>(): Promise<[string, Value][]> {
    const names = await this.names();
    const values = await this.store.getMany(names.map((name) => this.prefix + name));
    return names.flatMap((name, index) =>
      values[index] ? [[name, JSON.parse(values[index])] as [string, Value]] : [],
    );
  }

  put(values: Record<string, unknown>): Promise<void> {
    return this.store.setMany(
      Object.entries(values).map(([name, value]) => [this.prefix + name, JSON.stringify(value)]),
    );
  }

  remove(names: string[]): Promise<void> {
    return this.store.removeMany(names.map((name) => this.prefix + name));
  }

  async clear(): Promise<void> {
    await this.remove(await this.names());
  }
}
