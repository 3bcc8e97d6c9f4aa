/** Splits `elements` into consecutive arrays of at most `size` elements. */
export function chunkArray<Element>(
  elements: Element[],
  size: number,
): Element[][] {
  return Array.from({length: Math.ceil(elements.length / size)}, (_, index) =>
    elements.slice(index * size, (index + 1) * size),
  );
}
