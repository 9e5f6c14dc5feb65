import type { ErrorCode } from '@mall/core/contract/errors';
import { MAX_IMAGE_BYTES } from '@mall/core/contract/images';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../api-error.ts';

/** Reads the one file of a multipart request. Throws `tooLargeCode` for a file of more than `maxBytes`. */
export async function readUploadedFile(
  request: FastifyRequest,
  maxBytes: number,
  tooLargeCode: ErrorCode,
): Promise<Buffer> {
  try {
    const file = await request.file({ limits: { fileSize: maxBytes } });
    if (file) return await file.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError(tooLargeCode, `The file exceeds ${maxBytes} bytes`);
    }
  }
  throw new ApiError('invalidInput', 'The body must be complete multipart/form-data with one file');
}

export function readUploadedImage(request: FastifyRequest): Promise<Buffer> {
  return readUploadedFile(request, MAX_IMAGE_BYTES, 'photoTooLarge');
}
