import type { ReactNode } from 'react';
import { Divider, Stack } from './layout';
import { GUTTER } from './tokens';

/** Renders nothing without `children`. */
export function BottomBar({ children }: { children?: ReactNode }) {
  if (!children) return null;
  return (
    <>
      <Divider />
      <Stack paddingX={GUTTER} paddingY={12} gap={8}>
        {children}
      </Stack>
    </>
  );
}
