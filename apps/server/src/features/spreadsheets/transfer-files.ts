import { MAX_SPREADSHEET_BYTES, MIME_TYPES, type FileFormat } from '@mall/core/contract/spreadsheets';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../../platform/api-error.ts';

export async function readUploadedSpreadsheet(request: FastifyRequest): Promise<Buffer> {
  try {
    const file = await request.file({ limits: { fileSize: MAX_SPREADSHEET_BYTES } });
    if (file) return await file.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('spreadsheetTooLarge', `The file exceeds ${MAX_SPREADSHEET_BYTES} bytes`);
    }
  }
  throw new ApiError('invalidInput', 'The body must be complete multipart/form-data with one file');
}

export function sendSpreadsheet(
  reply: FastifyReply,
  baseName: string,
  format: FileFormat,
  bytes: Uint8Array,
) {
  return reply
    .type(MIME_TYPES[format])
    .header('content-disposition', `attachment; filename="${baseName}.${format}"`)
    .header('cache-control', 'no-store')
    .send(bytes);
}
