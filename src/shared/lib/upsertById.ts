/** Replaces the element that has `record.id`, or appends `record`. */
export function upsertById<Element extends {id: string}>(
  records: Element[],
  record: Element,
): Element[] {
  return records.some(({id}) => id === record.id)
    ? records.map(existing => (existing.id === record.id ? record : existing))
    : [...records, record];
}
