/** PostgreSQL refuses NUL, SQLite's functions stop at it, and half a surrogate pair is not UTF-8. */
export function storable(text: string): string {
  return text.toWellFormed().replaceAll('\0', '\uFFFD');
}
