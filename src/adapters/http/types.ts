export interface PhotoUploadRequest {
  url: string;
  /** URI of a JPEG file, as returned by `Files.getUri`. */
  fileUri: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface FileDownloadRequest {
  url: string;
  /** Replaces the cache directory's file of this name. */
  fileName: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(downloadedBytes: number): void;
}

/** No method has a timeout: the caller aborts the signal. Each resolves for any HTTP status. */
export interface Http {
  /** The server's address, without a trailing slash. */
  apiBaseUrl: string;
  fetch(request: Request): Promise<Response>;
  /** POSTs the file as the multipart field `file`. */
  uploadPhoto(request: PhotoUploadRequest): Promise<Response>;
  /** Streams a GET to disk. A successful response's body is the file's URI, as text. */
  downloadFile(request: FileDownloadRequest): Promise<Response>;
}
