import { MAX_IMAGE_BYTES } from '@mall/core/contract/images';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../platform/api-error.ts';

/** Reads the one file of a multipart request. */
export async function readUploadedImage(request: FastifyRequest): Promise<Buffer> {
  try {
    const file = await request.file();
    if (file) return await file.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('photoTooLarge', `The file exceeds ${String(MAX_IMAGE_BYTES)} bytes`);
    }
  }
  throw new ApiError('invalidInput', 'The body must be complete multipart/form-data with one file');
}
