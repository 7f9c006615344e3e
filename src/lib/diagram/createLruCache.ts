export interface LruCache<Value> {
  getOrCreate(key: string, createValue: () => Value): Value;
}

/** Holds at most `capacity` values, and evicts the least recently used one first. */
export function createLruCache<Value>(
  capacity: number,
  onEvict?: (value: Value) => void,
): LruCache<Value> {
  // A Map iterates in insertion order, so its first entry is the least recently used.
  const entries = new Map<string, Value>();

  return {
    getOrCreate(key, createValue) {
      const value = entries.get(key) ?? createValue();
      entries.delete(key);
      entries.set(key, value);

      const oldestEntry = entries.size > capacity ? entries.entries().next().value : undefined;
      if (oldestEntry) {
        const [oldestKey, oldestValue] = oldestEntry;
        entries.delete(oldestKey);
        onEvict?.(oldestValue);
      }
      return value;
    },
  };
}
