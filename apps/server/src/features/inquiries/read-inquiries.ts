import { maskName } from '@mall/core/accounts/mask-name';
import { instantSchema } from '@mall/core/contract/fields';
import type { InquiryQueueQuery } from '@mall/core/contract/inquiries';
import type { PageQuery } from '@mall/core/contract/pagination';
import { z } from 'zod';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { fetchPage, mapPage } from '../../platform/database/pagination.ts';
import { getMemberOverview, selectSubject } from './subjects.ts';

/** `isStaff` is true only on staff routes, which log what they reveal. */
interface Reader {
  id: string | undefined;
  isStaff?: boolean;
}

function selectInquiries({ db }: Context) {
  return db
    .selectFrom('inquiries')
    .innerJoin('users', 'users.id', 'inquiries.userId')
    .selectAll('inquiries')
    .select('users.name as authorName');
}

type InquiryRow = Awaited<ReturnType<ReturnType<typeof selectInquiries>['executeTakeFirstOrThrow']>>;

function canRead(inquiry: InquiryRow, reader: Reader): boolean {
  return !inquiry.isPrivate || inquiry.userId === reader.id || reader.isStaff === true;
}

function getKind({ orderId, productId }: InquiryRow): 'order' | 'product' | 'general' {
  if (orderId) return 'order';
  return productId ? 'product' : 'general';
}

function toSummary(inquiry: InquiryRow, reader: Reader) {
  return {
    ...inquiry,
    title: canRead(inquiry, reader) ? inquiry.title : null,
    isMine: inquiry.userId === reader.id,
    authorName: maskName(inquiry.authorName),
    kind: getKind(inquiry),
  };
}

/** Newest first. */
export async function listInquiries(
  context: Context,
  reader: Reader,
  filter: { userId: string } | { productId: string },
  pageQuery: PageQuery,
) {
  const query = selectInquiries(context).where((eb) => eb.and(filter));
  const page = await fetchPage(query, { position: z.int() }, 'desc', pageQuery);
  return mapPage(page, (row) => toSummary(row, reader));
}

/** Open inquiries that have waited longest come first, and answered ones that were answered last. */
export async function listInquiryQueue(
  context: Context,
  staffId: string,
  { status, ...pageQuery }: InquiryQueueQuery,
) {
  const query = selectInquiries(context).where('status', '=', status);
  const sortKey = { statusChangedAt: instantSchema, position: z.int() };
  const page = await fetchPage(query, sortKey, status === 'open' ? 'asc' : 'desc', pageQuery);
  return mapPage(page, (row) => toSummary(row, { id: staffId, isStaff: true }));
}

export async function getInquiry(context: Context, reader: Reader, inquiryId: string) {
  const row = await selectInquiries(context)
    .select((eb) => selectSubject(context, eb.ref('inquiries.productId'), eb.ref('inquiries.orderId')))
    .where('inquiries.id', '=', inquiryId)
    .executeTakeFirst();
  const inquiry = requireFound(row && canRead(row, reader) ? row : undefined, 'Inquiry');
  const posts = await context.db
    .selectFrom('inquiryPosts')
    .select(['id', 'isAnswer', 'body', 'photoIds', 'createdAt'])
    .where('inquiryId', '=', inquiryId)
    .orderBy('position')
    .execute();
  return { ...toSummary(inquiry, reader), product: inquiry.product, order: inquiry.order, posts };
}

export async function getStaffInquiry(context: Context, staffId: string, inquiryId: string) {
  const inquiry = await getInquiry(context, { id: staffId, isStaff: true }, inquiryId);
  return { ...inquiry, member: await getMemberOverview(context, inquiry.userId) };
}
