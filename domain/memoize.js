/** Remembers a result for as long as its argument, an object that is never mutated, lives. */
export function memoize(compute) {
  const results = new WeakMap();
  return (source) => {
    if (!results.has(source)) results.set(source, compute(source));
    return results.get(source);
  };
}
