export type FileErrorCode = 'file_too_large' | 'not_text' | 'no_rows' | 'too_many_rows';

/** Refuses a whole file. The app translates `code`; `message` is for the command line. */
export class ImportFileError extends Error {
  override name = 'ImportFileError';

  constructor(
    readonly code: FileErrorCode,
    message: string,
    readonly values: { rowCount?: number; limit?: number } = {},
  ) {
    super(message);
  }
}
