export class FileGoneError extends Error {
  override name = 'FileGoneError';
}
