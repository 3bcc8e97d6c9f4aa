export type GroupedRow<Element> =
  | {type: 'heading'; title: string; elementCount: number}
  | {type: 'element'; element: Element; isFirst: boolean; isLast: boolean};

/** Flattens titled groups into the rows of a virtualized list. Omits empty groups. */
export function createGroupedRows<Element>(
  groups: Iterable<[title: string, elements: Element[]]>,
): GroupedRow<Element>[] {
  return [...groups]
    .filter(([, elements]) => elements.length > 0)
    .flatMap(([title, elements]): GroupedRow<Element>[] => [
      {type: 'heading', title, elementCount: elements.length},
      ...elements.map((element, index): GroupedRow<Element> => ({
        type: 'element',
        element,
        isFirst: index === 0,
        isLast: index === elements.length - 1,
      })),
    ]);
}
