import { idParamsSchema } from '@mall/core/contract/fields';
import { uploadedPhotoSchema } from '@mall/core/contract/photos';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import type { RateLimit } from '../../platform/http/rate-limit.ts';
import { readUploadedImage } from '../../platform/http/read-upload.ts';
import { IMAGE_CONTENT_TYPE, imageQuerySchema } from '../../platform/media/images.ts';
import { readPhoto, storePhoto } from './photo-files.ts';

const uploadRateLimit: RateLimit = { name: 'photo-upload', maxRequests: 60, windowSeconds: 600 };

// Short, because a photo stops being public when its record is hidden or deleted.
const PUBLIC_CACHE_CONTROL = 'public, max-age=300';

export function registerPhotoRoutes(api: Api, context: Context): void {
  api.post(
    '/photos',
    {
      config: { access: 'member', rateLimit: uploadRateLimit },
      schema: {
        operationId: 'uploadPhoto',
        summary: 'Upload one JPEG, PNG or WebP file of at most 5 MB as multipart/form-data',
        response: { 200: uploadedPhotoSchema },
      },
    },
    async (request) => ({
      id: await storePhoto(context, requireViewer(request).id, await readUploadedImage(request)),
    }),
  );

  api.get(
    '/photos/:id',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getPhoto',
        summary: 'Download a photo; a private one needs the session of a member concerned or of staff',
        params: idParamsSchema,
        querystring: imageQuerySchema,
      },
    },
    async (request, reply) => {
      const photo = await readPhoto(context, request.viewer, request.params.id, request.query.size);
      if (photo.isPublic) reply.header('cache-control', PUBLIC_CACHE_CONTROL);
      return reply.type(IMAGE_CONTENT_TYPE).send(photo.data);
    },
  );
}
