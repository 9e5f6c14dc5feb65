import { Stack } from './layout';
import type { ColorName } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  color?: ColorName;
}

export function ProgressBar({ label, value, color = 'brand' }: ProgressBarProps) {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      radius="full"
      background="border"
    >
      <Stack radius="full" background={color} style={{ width: `${percent}%`, height: 6 }} />
    </Stack>
  );
}
