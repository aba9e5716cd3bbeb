export const PAGE_SIZE = 50;

/** The id to ask for rows after, or null when a page of at most `PAGE_SIZE` rows was the last. */
export function nextAfter<Id>(rows: { id: Id }[]): Id | null {
  return rows[PAGE_SIZE - 1]?.id ?? null;
}
