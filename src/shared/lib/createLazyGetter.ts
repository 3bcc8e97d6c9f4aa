/** Returns a getter that runs `compute` on its first call and caches the result. */
export function createLazyGetter<Value extends object>(
  compute: () => Value,
): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}
