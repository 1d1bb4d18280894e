/** Computes the value of each key once. The cache has no limit, so the set of keys must have one. */
export function memoize<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const cachedValue = values.get(key);
    if (cachedValue !== undefined) return cachedValue;

    const value = computeValue(key);
    values.set(key, value);
    return value;
  };
}
