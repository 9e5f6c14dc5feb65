import type { ReactNode } from 'react';

export interface RecycledRowProps {
  rowKey: string;
  rowIndex: number;
  estimatedHeight: number;
  children: ReactNode;
}
