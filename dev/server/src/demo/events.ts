import { getKstDayStart } from '@mall/core/time/kst';
import { listAddresses } from '@mall/server/features/addresses/address-book';
import { announceResults } from '@mall/server/features/events/announce-results';
import { applyToEvent } from '@mall/server/features/events/apply-to-event';
import { listProductOptions } from '@mall/server/features/events/read-events';
import type { Context } from '@mall/server/platform/context';
import { createAddress } from '../fixtures/addresses.ts';
import { createBanner } from '../fixtures/banners.ts';
import { createCoupon } from '../fixtures/coupons.ts';
import { createEvent } from '../fixtures/events.ts';
import { createIntent } from '../fixtures/intent.ts';
import { createDemoShopper, findDemoAccount } from './accounts.ts';
import { findDemoProduct } from './catalog.ts';
import { rewindClock } from './orders.ts';
import { createPictureSeeder } from './pictures.ts';

const APPLICANT_NAMES = ['송하늘', '윤지호', '배정숙', '임다은'];

async function seedOpenEvents(context: Context) {
  const airFryer = await findDemoProduct(context, '에어프라이어');
  const experienceGroup = await createEvent(context, {
    title: '올스텐 에어프라이어 체험단 모집',
    description: '새로 나온 7L 에어프라이어를 먼저 써 보고 솔직한 리뷰를 남겨 주실 분을 찾아요.',
    productId: airFryer.id,
    capacity: 5,
    applyUntil: getKstDayStart(context.clock.now(), 10),
  });
  await createBanner(context, {
    title: '먼저 써 보고\n리뷰를 남겨 주세요',
    subtitle: '에어프라이어 체험단 모집',
    image: await createPictureSeeder(context)('air-fryer', 'transparent'),
    linkKind: 'event',
    linkId: experienceGroup.id,
    position: 3,
  });

  const cartCoupon = { source: 'event', appliesTo: 'cart', minOrder: 30_000 } as const;
  const entryCoupon = await createCoupon(context, { ...cartCoupon, name: '감사 쿠폰 3,000원', value: 3000 });
  await createEvent(context, {
    title: '응모만 해도 3,000원 쿠폰',
    description: '응모한 모든 분께 감사 쿠폰을 바로 드리고, 추첨으로 20분을 생방송 스튜디오에 초대해요.',
    capacity: 20,
    couponId: entryCoupon.id,
    couponTiming: 'entry',
    applyUntil: getKstDayStart(context.clock.now(), 14),
  });

  const prizeCoupon = await createCoupon(context, {
    ...cartCoupon,
    name: '쇼핑 지원금 20,000원',
    value: 20_000,
  });
  await createEvent(context, {
    title: 'VIP 전용 쇼핑 지원금',
    description: '늘 함께해 주시는 VIP 회원 가운데 10분께 쇼핑 지원금 쿠폰을 드려요.',
    capacity: 10,
    levelRequired: 'vip',
    couponId: prizeCoupon.id,
    applyUntil: getKstDayStart(context.clock.now(), 21),
  });
}

/** One awaits the demo merchandiser's announcement, and the other has its results. */
async function seedClosedEvents(context: Context) {
  const description = '2주 동안 써 보고 리뷰를 남겨 주세요.';
  const cream = await findDemoProduct(context, '수분크림');
  const pendingEvent = await createEvent(context, {
    title: '콜라겐 수분크림 체험단',
    description,
    productId: cream.id,
    capacity: 2,
    applyUntil: getKstDayStart(context.clock.now()),
  });
  const announcedEvent = await createEvent(context, {
    title: '생방송 방청객 초대',
    description: '추첨으로 세 분을 스튜디오에 초대해요.',
    capacity: 3,
    applyUntil: getKstDayStart(context.clock.now(), -3),
  });

  const [option] = await listProductOptions(context, cream.id);
  const applicants = await Promise.all([
    findDemoAccount(context, 'member'),
    ...APPLICANT_NAMES.map((name) => createDemoShopper(context, name)),
  ]);
  for (const applicant of applicants) {
    const [savedAddress] = await listAddresses(context, applicant.id);
    const address =
      savedAddress ?? (await createAddress(context, applicant, { recipientName: applicant.name }));
    for (const event of [announcedEvent, pendingEvent]) {
      await applyToEvent(rewindClock(context, 5), createIntent(applicant), event.id, {
        comment: '',
        addressId: address.id,
        optionId: option?.id,
      });
    }
  }
  const merchandiser = await findDemoAccount(context, 'merchandiser');
  await announceResults(context, createIntent(merchandiser), announcedEvent.id, { kind: 'draw' });
}

/** Made-up events in every phase that shoppers see. */
export async function seedEvents(context: Context): Promise<void> {
  await seedOpenEvents(context);
  await seedClosedEvents(context);
}
