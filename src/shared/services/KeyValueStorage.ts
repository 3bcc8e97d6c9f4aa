export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<string[]>;
  /** Writes all of `entries` or none of them. */
  setMany(entries: Record<string, string>): Promise<void>;
}
