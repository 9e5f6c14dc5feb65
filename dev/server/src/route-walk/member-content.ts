import { createOrder } from '../fixtures/orders.ts';
import { createJpeg } from '../fixtures/photos.ts';
import { buildUploadForm } from '../fixtures/spreadsheets.ts';
import { REASON_BODY, type Walk } from './walk.ts';

async function walkModeration({ asStaff }: Walk, content: { id: string }) {
  await asStaff('POST /api/reports', { body: { contentId: content.id, reason: 'other' } });
  for (const status of ['reported', 'hidden', 'all']) {
    await asStaff('GET /api/staff/moderation', { variant: status, query: { status } });
  }
  await asStaff('GET /api/staff/moderation/{id}', { params: content });
  await asStaff('POST /api/staff/moderation/{id}/dismiss', { params: content });
  await asStaff('POST /api/staff/moderation/{id}/hide', { params: content, body: REASON_BODY });
  await asStaff('POST /api/staff/moderation/{id}/restore', { params: content, body: REASON_BODY });
}

async function walkReviews(walk: Walk) {
  const { context, member, product, line, asMember } = walk;
  const order = await createOrder(context, member, [line], { status: 'delivered' });
  await asMember('GET /api/review-lines');
  const [orderLine] = await asMember('GET /api/orders/{id}/review-lines', { params: order });
  await asMember('GET /api/review-lines/{id}', { params: orderLine });

  const photo = await asMember('POST /api/photos', { body: buildUploadForm(await createJpeg()) });
  await asMember('GET /api/photos/{id}', { params: photo });
  const input = { rating: 5, text: '배송이 빠르고 품질도 좋아요.', photoIds: [photo.id] };
  const review = await asMember('POST /api/review-lines/{id}/review', { params: orderLine, body: input });
  await asMember('PUT /api/reviews/{id}', { params: review, body: { ...input, rating: 4 } });
  await asMember('GET /api/reviews');
  await asMember('GET /api/products/{id}/review-summary', { params: product });
  for (const sort of ['newest', 'highest', 'lowest']) {
    for (const filter of ['all', 'photos']) {
      await asMember('GET /api/products/{id}/reviews', {
        variant: `${filter} by ${sort}`,
        params: product,
        query: { sort, filter },
      });
    }
  }
  await walkModeration(walk, review);
  await asMember('DELETE /api/reviews/{id}', { params: review });
}

async function walkCommunity({ merchandiser, asMember }: Walk) {
  const post = await asMember('POST /api/posts', { body: { text: '살림 요령을 나눠요.', photoIds: [] } });
  for (const filter of ['all', 'mine'])
    await asMember('GET /api/posts', { variant: filter, query: { filter } });
  await asMember('GET /api/posts/{id}', { params: post });
  await asMember('PUT /api/posts/{id}/like', { params: post });
  await asMember('DELETE /api/posts/{id}/like', { params: post });

  const comment = await asMember('POST /api/posts/{id}/comments', {
    params: post,
    body: { text: '고마워요.' },
  });
  await asMember('GET /api/posts/{id}/comments', { params: post });
  await asMember('DELETE /api/comments/{id}', { params: comment });
  await asMember('DELETE /api/posts/{id}', { params: post });

  await asMember('PUT /api/blocked-members/{id}', { params: merchandiser });
  await asMember('GET /api/blocked-members');
  await asMember('DELETE /api/blocked-members/{id}', { params: merchandiser });
}

export async function walkMemberContent(walk: Walk): Promise<void> {
  await walkReviews(walk);
  await walkCommunity(walk);
}
