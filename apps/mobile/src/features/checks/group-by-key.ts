export type Group<Value> = [Value, ...Value[]];

/** Groups keep the order of their first values. Hermes has no Map.groupBy. */
export function groupByKey<Value>(
  values: readonly Value[],
  getKey: (value: Value) => string,
): Group<Value>[] {
  const groupsByKey = new Map<string, Group<Value>>();
  for (const value of values) {
    const key = getKey(value);
    const group = groupsByKey.get(key);
    if (group) group.push(value);
    else groupsByKey.set(key, [value]);
  }
  return [...groupsByKey.values()];
}
