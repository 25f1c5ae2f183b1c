import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';
import multer from 'multer';
import type { z } from 'zod';

import { MAX_PAGE_COUNT } from '../../pipeline/text-extraction/index.js';
import { ApiError } from '../errors.js';
import { MAX_UPLOAD_BYTES } from '../limits.js';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

const parseJsonBody = promisify(express.json({ limit: '1mb' }));

export function validateInput(schema: z.ZodType | undefined, input: unknown): unknown {
  if (schema === undefined) return undefined;
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const issues = parsed.error.issues.map(({ path, message }) => ({
    path: path.join('.'),
    message,
  }));
  throw new ApiError('invalid_request', 'The request does not match its schema', {
    details: { issues },
  });
}

export async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  try {
    await parseJsonBody(request, response);
    return request.body;
  } catch (cause) {
    if ((cause as { status?: number }).status === 413) {
      throw new ApiError('payload_too_large', 'The JSON body exceeds 1 MB');
    }
    throw new ApiError('invalid_request', 'The body is not valid JSON', { cause });
  }
}

/** Returns the text fields, and the contents of the `file` parts as `file`. */
export async function readMultipartBody(request: Request, response: Response): Promise<unknown> {
  if (Number(request.get('content-length')) > MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES) {
    throw createUploadSizeError();
  }
  const parser = multer({
    storage: createBoundedMemoryStorage(),
    limits: { files: MAX_PAGE_COUNT, fields: 10, fieldSize: 1024 },
  }).array('file');
  try {
    await promisify(parser)(request, response);
  } catch (cause) {
    if (cause instanceof ApiError) throw cause;
    if (cause instanceof multer.MulterError && cause.code === 'LIMIT_FILE_COUNT') {
      throw new ApiError('too_many_pages', `The upload exceeds ${MAX_PAGE_COUNT} files`);
    }
    throw new ApiError('invalid_request', 'Expected multipart parts named "file"', { cause });
  }
  const files = Array.isArray(request.files) ? request.files : [];
  return { ...request.body, file: files.map(({ buffer }) => buffer) };
}

/** multer's own size limit applies per file; this one applies to all files of a request. */
function createBoundedMemoryStorage(): multer.StorageEngine {
  let byteCount = 0;
  async function readStream(stream: AsyncIterable<Buffer>): Promise<Buffer> {
    const chunks: Buffer[] = [];
    for await (const chunk of stream) {
      byteCount += chunk.length;
      if (byteCount > MAX_UPLOAD_BYTES) throw createUploadSizeError();
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  }
  return {
    _handleFile(_request, file, callback) {
      readStream(file.stream.iterator({ destroyOnReturn: false })).then(
        (buffer) => callback(null, { buffer }),
        callback,
      );
    },
    _removeFile: (_request, _file, callback) => callback(null),
  };
}

function createUploadSizeError(): ApiError {
  return new ApiError('payload_too_large', `The upload exceeds ${MAX_UPLOAD_BYTES} bytes`);
}
