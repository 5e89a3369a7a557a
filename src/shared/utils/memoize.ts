/** Caches every result of `compute`, keyed by its JSON-serializable arguments. */
export function memoize<Parameters extends unknown[], Result>(
  compute: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Result {
  const results = new Map<string, Result>();
  return (...parameters) => {
    const key = JSON.stringify(parameters);
    if (!results.has(key)) {
      results.set(key, compute(...parameters));
    }
    return results.get(key)!;
  };
}
