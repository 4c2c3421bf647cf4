/** The shortest token of the common panels has 16 characters. */
const TOKEN = /[\w-]{16}/;

/**
 * A provider is a host. One that moves to another domain keeps its path, whose
 * token already identifies the user there.
 */
export function isSameProvider(leftUrl: string, rightUrl: string): boolean {
  const left = new URL(leftUrl);
  const right = new URL(rightUrl);
  const path = left.pathname + left.search;
  return (
    left.host === right.host ||
    (path === right.pathname + right.search && TOKEN.test(path))
  );
}
