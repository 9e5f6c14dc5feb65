import { MIME_TYPES, type FileFormat } from '@mall/core/contract/spreadsheets';
import type { FastifyReply } from 'fastify';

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
