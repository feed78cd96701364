export type BackupErrorCode = 'not_a_backup' | 'damaged' | 'newer_version' | 'not_enough_space' | 'too_large';

/** A refused backup or restore. The screen translates `code`; `message` is for developers. */
export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, detail: string) {
    super(`${code}: ${detail}`);
    this.code = code;
  }
}

/** Refuses the file as damaged unless `condition` holds. `expectation` states the rule that was broken. */
export function assertIntact(condition: unknown, expectation: string): asserts condition {
  if (!condition) throw new BackupError('damaged', expectation);
}
