/** A table's entry for a key that came from outside, such as the value of an `openEnum`. */
export function lookUp<Value>(
  table: Partial<Record<string, Value>>,
  key: string | null,
): Value | undefined {
  return key !== null && Object.hasOwn(table, key) ? table[key] : undefined
}
