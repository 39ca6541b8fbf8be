/** Why nothing can be stored. After `full` and `write_failed` what is stored can still be read. */
export type StorageProblem = 'unreadable' | 'no_migration' | 'newer_version' | 'other_tab' | 'full' | 'write_failed';

export class StorageError extends Error {
  override name = 'StorageError';

  constructor(
    readonly problem: StorageProblem,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
