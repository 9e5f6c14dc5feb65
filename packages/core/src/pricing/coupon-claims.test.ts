import { expect, test } from 'vitest';
import { getClaimState, getCopyExpiry, getUsableUntil, NO_HOLDING } from './coupon-claims.ts';
import { buildCoupon, NOW } from './testing.ts';

const coupon = { ...buildCoupon(), levelRequired: null, perUserLimit: 1, totalLimit: null, claimedCount: 0, validDays: null };
const unusedCopy = { claimCount: 1, unusedValidTo: coupon.validTo };
const usedCopy = { claimCount: 1, unusedValidTo: null };

test('a second copy cannot be claimed while the first is unused', () => {
  expect(getClaimState({ ...coupon, perUserLimit: 2 }, 'welcome', unusedCopy, NOW)).toBe('held');
});

test('a used coupon can be claimed again up to perUserLimit', () => {
  expect(getClaimState({ ...coupon, perUserLimit: 2 }, 'welcome', usedCopy, NOW)).toBe('claimable');
  expect(getClaimState(coupon, 'welcome', usedCopy, NOW)).toBe('limitReached');
});

test('levelRequired admits that level and those above it', () => {
  expect(getClaimState({ ...coupon, levelRequired: 'gold' }, 'silver', NO_HOLDING, NOW)).toBe('levelTooLow');
  expect(getClaimState({ ...coupon, levelRequired: 'gold' }, 'gold', NO_HOLDING, NOW)).toBe('claimable');
  expect(getClaimState({ ...coupon, levelRequired: 'gold' }, 'vip', NO_HOLDING, NOW)).toBe('claimable');
});

test('a coupon cannot be claimed from validTo on', () => {
  expect(getClaimState(coupon, 'welcome', NO_HOLDING, coupon.validTo)).toBe('outsideValidity');
});

test('a first-come coupon is usable only once held', () => {
  const firstCome = { ...coupon, totalLimit: 100 };
  expect(getUsableUntil(firstCome, 'welcome', NO_HOLDING, NOW)).toBeNull();
  expect(getUsableUntil(firstCome, 'welcome', unusedCopy, NOW)).toEqual(coupon.validTo);
});

test('a copy valid for 7 days lasts through the seventh day after its issue', () => {
  expect(getCopyExpiry({ validDays: 7 }, NOW)).toEqual(new Date('2027-01-19T00:00:00+09:00'));
});
