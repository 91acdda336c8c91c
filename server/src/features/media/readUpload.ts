import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError } from '../../http/problems.js';
import { getErrorCode } from '../../lib/errorCodes.js';
import { limits } from '../../limits.js';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: limits.photoBytes, fields: 10, fieldSize: 1024 } }).single('file'),
);

export async function readUpload(request: Request, response: Response): Promise<Buffer> {
  // multer would receive the whole body before it answers.
  if (Number(request.get('Content-Length')) > limits.photoBytes + MULTIPART_OVERHEAD_BYTES) {
    throw createSizeError();
  }
  await parseMultipartBody(request, response).catch((error: Error) => {
    throw getErrorCode(error) === 'LIMIT_FILE_SIZE'
      ? createSizeError()
      : new ApiError('invalid_request', `The multipart body is invalid: ${error.message}`);
  });
  if (!request.file?.size) {
    throw new ApiError('invalid_request', 'The multipart field file must hold a non-empty file');
  }
  return request.file.buffer;
}

function createSizeError(): ApiError {
  return new ApiError('photo_too_large', `file must be at most ${limits.photoBytes} bytes`);
}
