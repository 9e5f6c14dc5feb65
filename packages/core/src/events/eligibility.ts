import type { Level } from '../contract/fields.ts';
import { meetsLevel } from '../pricing/coupon-claims.ts';

export const eventPhases = ['upcoming', 'open', 'closed', 'announced'] as const;
export type EventPhase = (typeof eventPhases)[number];

export const entryRefusals = ['eventAlreadyApplied', 'eventNotOpen', 'eventLevelTooLow'] as const;
type EntryRefusal = (typeof entryRefusals)[number];

interface EventSchedule {
  opensAt: Date;
  /** Exclusive. */
  applyUntil: Date;
  announcedAt: Date | null;
}

export function getEventPhase({ opensAt, applyUntil, announcedAt }: EventSchedule, now: Date): EventPhase {
  if (announcedAt) return 'announced';
  if (now < opensAt) return 'upcoming';
  return now < applyUntil ? 'open' : 'closed';
}

/** Returns null where the member may apply. */
export function findEntryRefusal(
  event: EventSchedule & { levelRequired: Level | null },
  member: { level: Level; hasApplied: boolean },
  now: Date,
): EntryRefusal | null {
  if (member.hasApplied) return 'eventAlreadyApplied';
  if (getEventPhase(event, now) !== 'open') return 'eventNotOpen';
  return meetsLevel(member.level, event.levelRequired) ? null : 'eventLevelTooLow';
}
