import { useFormat } from '../../ui/format';

export function useStartTime(startsAt: string): string {
  const format = useFormat();
  return `${format.relativeDay(startsAt)} ${format.time(startsAt)}`;
}
