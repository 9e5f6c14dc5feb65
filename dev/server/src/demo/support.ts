import { closeThread, takeThread } from '@mall/server/features/chat/move-thread';
import { sendConsultantMessage, sendMemberMessage } from '@mall/server/features/chat/send-message';
import { answerInquiry, createInquiry } from '@mall/server/features/inquiries/write-inquiries';
import type { Context } from '@mall/server/platform/context';
import { createIntent } from '../fixtures/intent.ts';
import { createDemoShopper, findDemoAccount } from './accounts.ts';
import { findDemoProduct } from './catalog.ts';
import { rewindClock } from './orders.ts';

const SAVED_REPLIES = [
  { title: '첫인사', text: '안녕하세요, 온샵 상담원입니다. 무엇을 도와드릴까요?' },
  { title: '확인 중', text: '확인해 보겠습니다. 잠시만 기다려 주세요.' },
  { title: '반품 안내', text: '배송 완료 후 7일 안에 주문 상세에서 반품을 신청하실 수 있습니다.' },
  { title: '끝인사', text: '더 궁금한 점이 생기면 언제든 말씀해 주세요. 감사합니다.' },
];

const PRODUCT_QUESTIONS = [
  {
    name: '최은주',
    titlePart: '햅쌀',
    title: '도정일이 언제인가요?',
    body: '주문하면 언제 도정한 쌀이 오는지 궁금해요.',
    answer: '출고 전날 도정한 쌀을 보내 드립니다. 도정일은 포장 뒷면에 적혀 있습니다.',
  },
  {
    name: '정태호',
    titlePart: '햅쌀',
    title: '대량 구매 문의',
    body: '명절 선물로 30포를 주문할 수 있나요?',
    isPrivate: true,
  },
  {
    name: '한미경',
    titlePart: '에어프라이어',
    title: '식기세척기에 넣어도 되나요?',
    body: '바스켓과 받침대 모두 가능한지 궁금합니다.',
  },
];

interface DemoUser {
  id: string;
}

async function seedInquiries(context: Context, member: DemoUser, consultant: DemoUser) {
  const askingContext = rewindClock(context, 1);
  const addAnswer = (inquiry: { id: string }, body: string) =>
    answerInquiry(rewindClock(context, 0.9), createIntent(consultant), inquiry.id, { body, photoIds: [] });

  for (const { name, titlePart, answer, isPrivate = false, ...question } of PRODUCT_QUESTIONS) {
    const author = await createDemoShopper(context, name);
    const { id: productId } = await findDemoProduct(context, titlePart);
    const inquiry = await createInquiry(askingContext, createIntent(author), {
      ...question,
      productId,
      isPrivate,
      photoIds: [],
    });
    if (answer) await addAnswer(inquiry, answer);
  }
  const ownInquiry = await createInquiry(askingContext, createIntent(member), {
    title: '등급 쿠폰은 언제 들어오나요?',
    body: '다음 쿠폰을 받는 날이 궁금해요.',
    isPrivate: true,
    photoIds: [],
  });
  await addAnswer(ownInquiry, '등급 쿠폰은 매달 1일에 쿠폰함으로 넣어 드립니다.');
}

async function seedChats(context: Context, member: DemoUser, consultant: DemoUser) {
  const order = await context.db
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', member.id)
    .where('status', '=', 'shipped')
    .executeTakeFirstOrThrow();
  const { threadId } = await sendMemberMessage(rewindClock(context, 1), createIntent(member), {
    text: '이 주문은 언제 출발하나요?',
    photoIds: [],
    orderId: order.id,
  });
  const replyContext = rewindClock(context, 0.998);
  await takeThread(replyContext, consultant.id, threadId);
  await sendConsultantMessage(replyContext, createIntent(consultant), threadId, {
    text: '내일 출고될 예정입니다. 출발하면 알림으로 알려 드릴게요.',
    photoIds: [],
  });
  await sendMemberMessage(replyContext, createIntent(member), { text: '네, 고맙습니다!', photoIds: [] });
  await closeThread(replyContext, threadId);

  const waitingMember = await createDemoShopper(context, '오세린');
  const { id: productId } = await findDemoProduct(context, '로봇청소기');
  await sendMemberMessage(context, createIntent(waitingMember), {
    text: '문턱 2cm도 넘어가나요?',
    photoIds: [],
    productId,
  });
}

/** Made-up questions and chats, some of which wait for the demo consultant. */
export async function seedSupport(context: Context): Promise<void> {
  const member = await findDemoAccount(context, 'member');
  const consultant = await findDemoAccount(context, 'consultant');
  await context.db.insertInto('chatSavedReplies').values(SAVED_REPLIES).execute();
  await seedInquiries(context, member, consultant);
  await seedChats(context, member, consultant);
}
