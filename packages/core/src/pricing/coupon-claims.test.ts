import { expect, test } from 'vitest';
import { getClaimState, getCopyExpiry, getHolding, getUsableUntil } from './coupon-claims.ts';
import { buildCoupon, NOW } from './testing.ts';

const coupon = {
  ...buildCoupon(),
  levelRequired: null,
  perUserLimit: 1,
  totalLimit: null,
  claimedCount: 0,
  validDays: null,
};
const noCopy = getHolding(coupon, [], NOW);
const unusedCopy = getHolding(coupon, [{ id: 1, expiresAt: null, usedOrderId: null }], NOW);
const usedCopy = getHolding(coupon, [{ id: 1, expiresAt: null, usedOrderId: 'order' }], NOW);

test('a second copy cannot be claimed while the first is unused', () => {
  expect(getClaimState({ ...coupon, perUserLimit: 2 }, 'welcome', unusedCopy, NOW)).toBe('held');
});

test('a used coupon can be claimed again up to perUserLimit', () => {
  expect(getClaimState({ ...coupon, perUserLimit: 2 }, 'welcome', usedCopy, NOW)).toBe('claimable');
  expect(getClaimState(coupon, 'welcome', usedCopy, NOW)).toBe('limitReached');
});

test('levelRequired admits that level and those above it', () => {
  expect(getClaimState({ ...coupon, levelRequired: 'gold' }, 'silver', noCopy, NOW)).toBe('levelTooLow');
  expect(getClaimState({ ...coupon, levelRequired: 'gold' }, 'gold', noCopy, NOW)).toBe('claimable');
  expect(getClaimState({ ...coupon, levelRequired: 'gold' }, 'vip', noCopy, NOW)).toBe('claimable');
});

test('a coupon cannot be claimed from validTo on', () => {
  expect(getClaimState(coupon, 'welcome', noCopy, coupon.validTo)).toBe('outsideValidity');
});

test('a first-come coupon is usable only once held', () => {
  const firstCome = { ...coupon, totalLimit: 100 };
  expect(getUsableUntil(firstCome, 'welcome', noCopy, NOW)).toBeNull();
  expect(getUsableUntil(firstCome, 'welcome', unusedCopy, NOW)).toEqual(coupon.validTo);
});

test('a copy valid for 7 days lasts through the seventh day after its issue', () => {
  expect(getCopyExpiry({ validDays: 7 }, NOW)).toEqual(new Date('2027-01-19T00:00:00+09:00'));
});

test('the unexpired copy that expires first is used first', () => {
  const copies = [
    { id: 1, expiresAt: NOW, usedOrderId: null },
    { id: 2, expiresAt: null, usedOrderId: null },
    { id: 3, expiresAt: new Date('2027-01-12T00:00:00+09:00'), usedOrderId: null },
  ];
  expect(getHolding(coupon, copies, NOW).unusedCopy?.id).toBe(3);
});
