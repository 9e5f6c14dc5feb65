import type { RefundAccount } from '@mall/core/contract/bank-transfers';
import { CopyButton } from '../../ui/copy-button';
import { useFormat } from '../../ui/format';
import { Divider, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTransferStrings } from './strings';

/** What a person copies into a banking app: a shopper to pay, or staff to refund. */
export function AccountCard({ account, amountWon }: { account: RefundAccount; amountWon: number }) {
  const t = useTransferStrings();
  const format = useFormat();
  return (
    <Stack border="border" radius="medium" padding={16} gap={12}>
      <Row gap={8}>
        <Stack flex gap={2}>
          <Text color="textMuted">{account.bankName}</Text>
          <Text variant="title" tabular>
            {account.accountNumber}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('holder')}: {account.holderName}
          </Text>
        </Stack>
        <CopyButton label={t('accountNumber')} text={account.accountNumber} />
      </Row>
      <Divider />
      <Row gap={8}>
        <Stack flex gap={2}>
          <Text color="textMuted">{t('amount')}</Text>
          <Text variant="title" tabular>
            {format.won(amountWon)}
          </Text>
        </Stack>
        <CopyButton label={t('amount')} text={String(amountWon)} />
      </Row>
    </Stack>
  );
}
