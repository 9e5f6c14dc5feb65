import { getKstParts } from '../time/kst.ts';

const NIGHT_START_HOUR = 21;
const NIGHT_END_HOUR = 8;

/** From 21:00 to 08:00 KST, marketing needs the separate night-time consent. */
export function isNightTime(now: Date): boolean {
  const { hour } = getKstParts(now);
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}
