import BookUser from 'lucide-react-native/icons/book-user';
import { useState } from 'react';
import { MOBILE_NUMBER_PATTERN, normalizePhoneNumber } from '@mall/core/accounts/contact-details';
import type { GiftInput } from '@mall/core/contract/gifts';
import { getDeviceServices, usePermission, type PickedContact } from '../../platform/device';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip';
import { useFormat } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { showErrorToast, showToast } from '../../ui/toast';
import { useSettingsAction } from '../permissions/use-settings-action';
import { useGiftStrings } from './strings';

interface ContactPickerButtonProps {
  selectedPhone: string;
  disabled: boolean;
  onPick: (recipient: Partial<GiftInput>) => void;
}

function listMobileNumbers({ phoneNumbers }: PickedContact): string[] {
  return [...new Set(phoneNumbers.map(normalizePhoneNumber))].filter((phone) =>
    MOBILE_NUMBER_PATTERN.test(phone),
  );
}

/** Renders one line of explanation instead where access is denied. */
export function ContactPickerButton({ selectedPhone, disabled, onPick }: ContactPickerButtonProps) {
  const t = useGiftStrings();
  const format = useFormat();
  const permission = usePermission('contacts');
  const settingsAction = useSettingsAction();
  const [numberChoices, setNumberChoices] = useState<string[]>([]);

  async function pickContact() {
    if ((await permission.request()) !== 'granted') return;
    const contact = await getDeviceServices().contacts.pickContact();
    if (!contact) return;

    const numbers = listMobileNumbers(contact).map((phone) => format.phone(phone));
    onPick({ recipientName: contact.name, recipientPhone: numbers.length === 1 ? numbers[0] : '' });
    if (numbers.length === 0) showToast(t('form.noMobileNumber'), { isError: true });
    setNumberChoices(numbers);
  }

  if (permission.state === undefined || permission.state === 'unavailable') return null;
  if (permission.state === 'denied')
    return <Notice message={t('form.contactsDenied')} action={settingsAction} />;
  return (
    <>
      <Button
        variant="secondary"
        icon={BookUser}
        label={t('form.pickContact')}
        disabled={disabled}
        onPress={() => pickContact().catch(showErrorToast)}
      />
      {numberChoices.length > 1 && (
        <Stack gap={4}>
          <Text variant="caption" bold color="textMuted">
            {t('form.chooseNumber')}
          </Text>
          <ChipGroup
            wrap
            label={t('form.chooseNumber')}
            options={numberChoices.map((value) => ({ value, label: value }))}
            value={selectedPhone}
            onChange={(recipientPhone) => onPick({ recipientPhone })}
          />
        </Stack>
      )}
    </>
  );
}
