import { useFormat } from '../../ui/format';

/** Returns the formatter of a start time with its day, such as "내일(화) 오후 9:00". */
export function useAiringTime() {
  const format = useFormat();
  return (startsAt: string, now: Date) => `${format.relativeDay(startsAt, now)} ${format.time(startsAt)}`;
}
