import type { ComponentType } from 'react';
import { isBrowser } from '../dev-services';
import { useDevStrings } from '../strings';
import { BankSection } from './bank-section';
import { ClockSection } from './clock-section';
import { OutboxSection } from './outbox-section';
import { PermissionsSection } from './permissions-section';

interface PanelSection {
  getTitle: () => string;
  Content: ComponentType;
}

const { translate } = useDevStrings;

export const sections: PanelSection[] = [
  { getTitle: () => translate('outbox.title'), Content: OutboxSection },
  { getTitle: () => translate('clock.title'), Content: ClockSection },
  { getTitle: () => translate('bank.title'), Content: BankSection },
  // A phone uses its real permissions.
  ...(isBrowser ? [{ getTitle: () => translate('permissions.title'), Content: PermissionsSection }] : []),
];
