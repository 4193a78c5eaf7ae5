export function indexById<Value extends { id: string }>(
  values: readonly Value[],
): Map<string, Value> {
  return new Map(values.map((value) => [value.id, value]));
}
