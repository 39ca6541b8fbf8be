/** A phone has one source, its own hardware, so it needs no banner. */
export function SourceBanner() {
  return null;
}
