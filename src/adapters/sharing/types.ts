export type SharedMimeType =
  'application/geo+json' | 'application/pdf' | 'application/zip' | 'text/csv';

export interface ShareFileOptions {
  uri: string;
  mimeType: SharedMimeType;
  dialogTitle: string;
}

export interface Sharing {
  /** Opens the share sheet. The recipient sees the file name of `uri`. */
  shareFile(options: ShareFileOptions): Promise<void>;
}
