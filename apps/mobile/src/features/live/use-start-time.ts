import { useFormat } from '../../ui/format';

export function useStartTime(startsAt: string): string {
  const format = useFormat();
  return `${format.relativeDayLabel(startsAt)} ${format.time24(startsAt)}`;
}
