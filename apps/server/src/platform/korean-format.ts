import { getKstParts } from '@mall/core/time/kst';

const numberFormat = new Intl.NumberFormat('ko-KR');

export function formatWon(amountWon: number): string {
  return `${numberFormat.format(amountWon)}원`;
}

/** In KST, such as `1월 18일 14:00`. */
export function formatDateTime(instant: Date): string {
  const { month, day, hour, minute } = getKstParts(instant);
  return `${month}월 ${day}일 ${hour}:${String(minute).padStart(2, '0')}`;
}
