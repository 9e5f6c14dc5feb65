import { randomUUID } from 'node:crypto';
import { addDuration, MINUTE_MS } from '@mall/core/time/durations';
import { addDays, getKstDay, getKstInstant } from '@mall/core/time/kst';
import { updateControls } from '@mall/server/features/live/controls';
import { dropCoupon } from '@mall/server/features/live/coupon-drops';
import { postMessage } from '@mall/server/features/live/post-message';
import { announceStreamChange } from '@mall/server/features/live/stream-changes';
import { wordFilterCache } from '@mall/server/features/live/word-list';
import type { Context } from '@mall/server/platform/context';
import { createIntent } from '../fixtures/intent.ts';
import { getFeedUrl } from '../looping-feed/routes.ts';

const CHAPTER_SECONDS = 40;
const REPLAY_DURATION_MS = 3 * MINUTE_MS;

// Every host, stream and message here is made up. Each keyword picks the first product whose title contains it.
const DEMO_STREAMS = [
  {
    status: 'live',
    dayOffset: 0,
    title: '온샵 베스트 총출동! 라이브 단독 혜택',
    hostName: '쇼호스트 하나',
    keywords: ['토트백', '왕갈비탕', '워킹화', '감귤', '립스틱', '헤드폰'],
  },
  {
    status: 'live',
    dayOffset: 0,
    title: '산지에서 바로, 제철 먹거리 장터',
    hostName: '먹거리 탐험가 준',
    keywords: ['감귤', '고등어', '알밤', '칼국수'],
  },
  {
    status: 'scheduled',
    dayOffset: 1,
    title: '촉촉한 피부를 위한 뷰티 클래스',
    hostName: '뷰티 에디터 소율',
    keywords: ['선크림', '바디버터', '립스틱'],
  },
  {
    status: 'scheduled',
    dayOffset: 2,
    title: '새 학기 디지털 기기 미리 준비하기',
    hostName: '테크 리뷰어 도윤',
    keywords: ['노트북', '보조배터리', '헤드폰'],
  },
  {
    status: 'scheduled',
    dayOffset: 3,
    title: '부모님 건강 선물 고르는 법',
    hostName: '쇼호스트 하나',
    keywords: ['흑마늘', '브로콜리'],
  },
  {
    status: 'ended',
    dayOffset: -1,
    title: '살림 고수의 주방 꾸미기',
    hostName: '살림꾼 미정',
    keywords: ['티포트', '면기', '냄비', '향초'],
  },
  {
    status: 'ended',
    dayOffset: -2,
    title: '가방부터 머플러까지 데일리 코디',
    hostName: '스타일리스트 유나',
    keywords: ['클러치백', '머플러', '동전 지갑'],
  },
  {
    status: 'ended',
    dayOffset: -3,
    title: '주말 운동, 장비부터 가볍게',
    hostName: '트레이너 민호',
    keywords: ['배드민턴', '러닝 조끼', '고글'],
  },
  {
    status: 'ended',
    dayOffset: -4,
    title: '집에서 즐기는 브런치 한 상',
    hostName: '먹거리 탐험가 준',
    keywords: ['크루아상', '칼국수', '알밤'],
  },
] as const;

const DEMO_CHAT = [
  ['박서연', '오늘 방송 기다렸어요!'],
  ['이정호', '지금 주문하면 언제 도착하나요?'],
  [null, '도착 예정일은 상품을 누르면 바로 보여요'],
  ['최미숙', '쿠폰 받고 바로 주문했어요'],
  ['정다은', '가까이에서 한 번 더 보여 주세요'],
  ['한지민', '엄마 선물로 딱이네요'],
] as const;

/** A fixed id, so that each start replaces the same rows. */
function getDemoId(index: number): string {
  return `11fe0000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

async function saveChatAuthor({ db, clock }: Context, index: number, name: string) {
  const id = getDemoId(index);
  await db
    .insertInto('users')
    .values({
      id,
      name,
      email: `viewer${index}@example.com`,
      phone: `0100000090${index}`,
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { id, name, role: 'member' } as const;
}

async function seedRoom(context: Context, liveStreamId: string, pinnedProductId: string | undefined) {
  const host = await context.db
    .selectFrom('users')
    .select(['id', 'name', 'role'])
    .where('role', '=', 'merchandiser')
    .executeTakeFirstOrThrow();
  await updateControls(context, liveStreamId, {
    pinnedProductId,
    notice: '가상의 데모 방송이에요. 선착순 쿠폰을 받아 보세요!',
  });
  await dropCoupon(context, createIntent(host), liveStreamId, {
    value: 5000,
    minOrder: 20_000,
    totalLimit: 100,
  });

  const containsBannedWord = await wordFilterCache.get(context);
  for (const [index, [name, text]] of DEMO_CHAT.entries()) {
    // The word list may have been edited since the last start.
    if (containsBannedWord(text)) continue;
    const author = name === null ? host : await saveChatAuthor(context, index, name);
    await postMessage(context, author, { liveStreamId, idempotencyKey: randomUUID(), text });
  }
}

/** Recreates the demo streams around the present moment. Streams that staff made are left alone. */
export async function refreshLiveStreams(context: Context): Promise<void> {
  const { db } = context;
  const now = context.clock.now();
  const products = await db
    .selectFrom('products')
    .select(['id', 'title'])
    .where('status', '=', 'onSale')
    .orderBy('code')
    .execute();

  for (const [index, { dayOffset, keywords, ...columns }] of DEMO_STREAMS.entries()) {
    const id = getDemoId(index);
    const productIds = keywords.flatMap(
      (keyword) => products.find(({ title }) => title.includes(keyword))?.id ?? [],
    );
    await db.deleteFrom('liveStreams').where('id', '=', id).execute();
    if (productIds.length === 0) continue;

    const isEnded = columns.status === 'ended';
    const startsAt =
      columns.status === 'live'
        ? addDuration(now, -(10 + index) * MINUTE_MS)
        : getKstInstant(addDays(getKstDay(now), dayOffset), 20);
    await db
      .insertInto('liveStreams')
      .values({
        ...columns,
        id,
        startsAt,
        endedAt: isEnded ? addDuration(startsAt, REPLAY_DURATION_MS) : null,
        streamUrl: getFeedUrl('portrait', 'live'),
        replayUrl: columns.status === 'scheduled' ? null : getFeedUrl('portrait', 'replay'),
      })
      .execute();
    await db
      .insertInto('liveStreamProducts')
      .values(
        productIds.map((productId, position) => ({
          liveStreamId: id,
          productId,
          position,
          chapterSeconds: isEnded ? position * CHAPTER_SECONDS : null,
        })),
      )
      .execute();
    if (columns.status === 'live') await seedRoom(context, id, productIds[0]);
    announceStreamChange(context, id);
  }
}
