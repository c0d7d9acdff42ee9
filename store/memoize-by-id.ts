/** Returns the same result for the same `id`, which gives a per-dinner atom a stable identity. */
export function memoizeById<T>(create: (id: string) => T): (id: string) => T {
  const results = new Map<string, T>();
  return (id) => {
    const result = results.get(id) ?? create(id);
    results.set(id, result);
    return result;
  };
}
