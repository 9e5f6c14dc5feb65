import { useFormat } from '../../ui/format';
import { useDashboardStrings } from './strings';

/** `useFormat` with the dashboard's own units. */
export function useDashboardFormat() {
  const t = useDashboardStrings();
  const format = useFormat();

  function formatDuration(durationSeconds: number): string {
    const wholeSeconds = Math.round(durationSeconds);
    const hours = Math.floor(wholeSeconds / 3600);
    const minutes = Math.floor(wholeSeconds / 60) % 60;
    return hours > 0
      ? t('duration.hours', { hours, minutes })
      : t('duration.minutes', { minutes, seconds: wholeSeconds % 60 });
  }

  return {
    ...format,
    duration: formatDuration,
    orders: (count: number) => t('orderCount', { count, formattedCount: format.number(count) }),
  };
}
