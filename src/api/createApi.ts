import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';

import type { FileDownloadRequest } from '~/adapters/http/types';
import type { Adapters } from '~/adapters/types';

import { ApiError, createApiError, getErrorCode, NetworkError } from './errors';
import type { paths } from './schemas';

export const DEFAULT_TIMEOUT_MS = 30_000;

/** Half of 40 kbit/s, the slowest connection that uploads must survive. */
const MIN_UPLOAD_BYTES_PER_SECOND = 2_500;

export function getUploadTimeoutMs(sizeBytes: number): number {
  return DEFAULT_TIMEOUT_MS + (sizeBytes / MIN_UPLOAD_BYTES_PER_SECOND) * 1000;
}

export interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

interface ClientResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

type SuccessBody<Result> = Result extends { data: infer Body } ? Body : never;

/** All methods reject with `ApiError` or `NetworkError`, or with the error of a full disk. */
export interface Api {
  /** Makes one typed call and resolves to the response body. The timeout includes reading it. */
  request<Result extends ClientResult>(
    call: (client: Client<paths>) => Promise<Result>,
    options?: RequestOptions,
  ): Promise<SuccessBody<Result>>;
  /** Resolves to the media key. The timeout grows with `sizeBytes`. */
  uploadPhoto(fileUri: string, sizeBytes: number): Promise<string>;
  /** Resolves to the URI of a cache file. The timeout restarts whenever bytes arrive. */
  downloadFile(
    path: string,
    options: Omit<FileDownloadRequest, 'url' | 'headers'>,
  ): Promise<string>;
}

export interface Credentials {
  getToken(): string | null;
  /** Called when the server answers 401 to a request that carried `token`. */
  onTokenRejected(token: string): void;
}

export function getAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

const uploadResultSchema = z.object({ key: z.string() });

/**
 * On Android, expo/fetch never settles the read of a body whose connection breaks or is aborted
 * after the headers, so a timeout must not depend on it.
 */
function rejectOnAbort<Result>(work: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(signal.reason ?? new Error('signal was aborted')),
    );
    work.then(resolve, reject);
  });
}

export function createApi(
  { http, clock, connectivity }: Pick<Adapters, 'http' | 'clock' | 'connectivity'>,
  credentials: Credentials,
): Api {
  async function sendRequest<Result extends ClientResult>(
    startRequest: (
      headers: Record<string, string>,
      signal: AbortSignal,
      restartTimeout: () => void,
    ) => Promise<Result>,
    { signal: callerSignal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions,
  ): Promise<Result> {
    if (!connectivity.getState().isOnline) throw new NetworkError('offline');
    const token = credentials.getToken();
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let cancelTimeout = clock.startTimer(abortRequest, timeoutMs);
    const restartTimeout = () => {
      cancelTimeout();
      cancelTimeout = clock.startTimer(abortRequest, timeoutMs);
    };
    if (callerSignal?.aborted) abortRequest();
    callerSignal?.addEventListener('abort', abortRequest);

    try {
      const work = startRequest(getAuthorizationHeaders(token), controller.signal, restartTimeout);
      const result = await rejectOnAbort(work, controller.signal);
      if (result.response.ok) return result;
      if (result.response.status === 401 && token) credentials.onTokenRejected(token);
      throw createApiError(result.response.status, result.error);
    } catch (error) {
      if (error instanceof ApiError || callerSignal?.aborted) throw error;
      if (getErrorCode(error) === 'phone_storage_full') throw error;
      const code = controller.signal.aborted ? 'timeout' : 'unreachable';
      throw new NetworkError(code, { cause: error });
    } finally {
      cancelTimeout();
      callerSignal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    async request<Result extends ClientResult>(
      call: (client: Client<paths>) => Promise<Result>,
      options: RequestOptions = {},
    ) {
      const result = await sendRequest((headers, signal) => {
        const fetch = (request: Request) => http.fetch(request);
        return call(createClient<paths>({ baseUrl: http.apiBaseUrl, headers, signal, fetch }));
      }, options);
      // `sendRequest` has excluded the error variant, which TypeScript cannot narrow on a type parameter.
      return result.data as SuccessBody<Result>;
    },

    async uploadPhoto(fileUri, sizeBytes) {
      const timeoutMs = getUploadTimeoutMs(sizeBytes);
      const { data } = await sendRequest(
        async (headers, signal) => {
          const url = `${http.apiBaseUrl}/media`;
          const response = await http.uploadPhoto({ url, fileUri, headers, signal });
          const body: unknown = await response.json().catch(() => undefined);
          // A captive portal answers 200 with HTML, which fails here as an unreachable server.
          const key = response.ok ? uploadResultSchema.parse(body).key : '';
          return { response, data: key, error: body };
        },
        { timeoutMs },
      );
      return data;
    },

    async downloadFile(path, { fileName, signal: callerSignal, onProgress }) {
      const { response } = await sendRequest(
        async (headers, signal, restartTimeout) => ({
          response: await http.downloadFile({
            url: `${http.apiBaseUrl}${path}`,
            fileName,
            headers,
            signal,
            onProgress(downloadedBytes) {
              restartTimeout();
              onProgress(downloadedBytes);
            },
          }),
        }),
        { signal: callerSignal },
      );
      return response.text();
    },
  };
}
