import { closeApplications, createEvent } from '../fixtures/events.ts';
import { createUser } from '../fixtures/users.ts';
import { REASON_BODY, type Walk } from './walk.ts';

async function walkInquiries({ product, asMember, asStaff }: Walk) {
  const input = { productId: product.id, title: '상품 문의', body: '색상이 사진과 같은가요?' };
  const inquiry = await asMember('POST /api/inquiries', { body: input });
  await asMember('GET /api/products/{id}/inquiries', { params: product });
  await asMember('GET /api/inquiries');
  await asMember('GET /api/inquiries/{id}', { params: inquiry });
  await asMember('POST /api/inquiries/{id}/posts', {
    params: inquiry,
    body: { body: '크기도 함께 알려 주세요.' },
  });

  for (const status of ['open', 'answered'])
    await asStaff('GET /api/staff/inquiries', { variant: status, query: { status } });
  await asStaff('GET /api/staff/inquiries/{id}', { params: inquiry });
  await asStaff('POST /api/staff/inquiries/{id}/answers', {
    params: inquiry,
    body: { body: '네, 사진과 같은 색상입니다.' },
  });
  await asStaff('POST /api/staff/inquiries/{id}/make-private', { params: inquiry, body: REASON_BODY });

  const unansweredInquiry = await asMember('POST /api/inquiries', { body: input });
  await asMember('DELETE /api/inquiries/{id}', { params: unansweredInquiry });
}

async function walkChat({ context, asMember, asStaff }: Walk) {
  async function openThread() {
    const { threadId } = await asMember('POST /api/chat/messages', { body: { text: '배송 문의' } });
    return { id: threadId };
  }

  const thread = await openThread();
  await asMember('GET /api/chat');
  await asMember('GET /api/chat/threads');
  await asMember('GET /api/chat/threads/{id}/messages', { params: thread });
  for (const view of ['inbox', 'active', 'closed'])
    await asStaff('GET /api/staff/chat/threads', { variant: view, query: { view } });
  await asStaff('POST /api/staff/chat/threads/{id}/take', { params: thread });
  await asStaff('GET /api/staff/chat/threads/{id}/member', { params: thread });
  await asStaff('GET /api/staff/chat/threads/{id}/messages', { params: thread });
  await asStaff('POST /api/staff/chat/threads/{id}/messages', {
    params: thread,
    body: { text: '확인해 드릴게요.' },
  });

  const consultant = await createUser(context, { role: 'consultant' });
  await asStaff('GET /api/staff/chat/consultants');
  await asStaff('POST /api/staff/chat/threads/{id}/hand-over', {
    params: thread,
    body: { consultantId: consultant.id },
  });
  await asStaff('POST /api/staff/chat/threads/{id}/close', { params: thread });
  await asMember('POST /api/chat/threads/{id}/close', { params: await openThread() });
  await asStaff('PUT /api/staff/chat/hours', { body: await asStaff('GET /api/staff/chat/hours') });
}

async function walkEvents({ context, asMember, asStaff }: Walk) {
  const event = await createEvent(context);
  for (const period of ['current', 'past'])
    await asMember('GET /api/events', { variant: period, query: { period } });
  await asMember('GET /api/events/{id}', { params: event });
  await asMember('POST /api/events/{id}/entries', { params: event, body: {} });
  await asMember('GET /api/event-entries');

  await closeApplications(context, event);
  const { items: entries } = await asStaff('GET /api/staff/events/{id}/entries', { params: event });
  await asStaff('PUT /api/staff/event-entries/{id}/pick', { params: entries[0], body: { isPicked: true } });
  await asStaff('POST /api/staff/events/{id}/results', { params: event, body: { kind: 'selection' } });
}

export async function walkSupport(walk: Walk): Promise<void> {
  await walkInquiries(walk);
  await walkChat(walk);
  await walkEvents(walk);
}
