/** Ignores order. Neither `left` nor `right` may contain a duplicate. */
export function hasSameMembers(left: string[], right: string[]): boolean {
  return (
    left.length === right.length && left.every(item => right.includes(item))
  );
}
