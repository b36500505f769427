/** Returns the integers from 0 to `length - 1`. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function indexByKey<Value>(
  values: Value[],
  getKey: (value: Value) => string,
): Map<string, Value> {
  return new Map(values.map((value) => [getKey(value), value]));
}

/** Keeps one value for each key, at the position of the key's first occurrence. */
export function removeDuplicates<Value>(
  values: Value[],
  getKey: (value: Value) => string,
): Value[] {
  return [...indexByKey(values, getKey).values()];
}

export function groupByKey<Value>(
  values: Value[],
  getKey: (value: Value) => string,
): Map<string, [Value, ...Value[]]> {
  const groups = new Map<string, [Value, ...Value[]]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group === undefined) {
      groups.set(key, [value]);
    } else {
      group.push(value);
    }
  }
  return groups;
}

/** Compares two arrays element by element, by identity. */
export function haveSameElements<Value>(first: Value[], second: Value[]): boolean {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function hasDuplicates(keys: string[]): boolean {
  return new Set(keys).size !== keys.length;
}

/** Returns the elements of `values` that are not, by identity, in `excludedValues`. */
export function excludeValues<Value>(values: Value[], excludedValues: Value[]): Value[] {
  const excludedSet = new Set(excludedValues);
  return values.filter((value) => !excludedSet.has(value));
}
