export interface PhotoUploadRequest {
  url: string;
  /** URI of a JPEG file, as returned by `Files.getUri`. */
  fileUri: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** Neither method has a timeout: the caller aborts the signal. Both resolve for any HTTP status. */
export interface Http {
  /** The server's address, without a trailing slash. */
  apiBaseUrl: string;
  fetch(request: Request): Promise<Response>;
  /** POSTs the file as the multipart field `file`. */
  uploadPhoto(request: PhotoUploadRequest): Promise<Response>;
}
