import {promisify} from 'node:util';
import type {Request, Response} from 'express';
import multer from 'multer';
import {ApiError} from './errors.js';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

const upload = multer({limits: {fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024}});

/** Returns the text fields and, under `fileField`, the file's bytes, which are empty if the file is absent. */
export async function readMultipartBody(request: Request, response: Response, fileField: string): Promise<unknown> {
  try {
    await promisify(upload.single(fileField))(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('payload_too_large', `${fileField} exceeds ${MAX_FILE_BYTES} bytes`);
    }
    throw new ApiError('validation_failed', `body is not a valid multipart form (${String(error)})`);
  }
  return {...request.body, [fileField]: request.file?.buffer ?? Buffer.alloc(0)};
}
