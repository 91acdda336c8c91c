export interface PickedDocument {
  /** Readable with `Files.readBytes`. */
  uri: string;
  fileName: string;
  sizeBytes: number | null;
}

export interface DocumentPicker {
  /** Accepts any file type, so the caller validates the content. Null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
