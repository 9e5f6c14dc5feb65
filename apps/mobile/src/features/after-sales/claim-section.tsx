import type { ReactNode } from 'react';
import { hasRefund } from '@mall/core/order-claims/claim-rules';
import { useFormat } from '../../ui/format';
import { Divider } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { LineRow } from '../orders/line-row';
import type { Claim } from './order-lines';
import { RefundBreakdown } from './refund-breakdown';
import { useAfterSalesStrings } from './strings';
import { TrackingRow } from './tracking-row';
import { useClaimTitle } from './use-claim-title';

function StatusNotice({ claim: { status, dueOn, rejectionReason } }: { claim: Claim }) {
  const t = useAfterSalesStrings();
  const format = useFormat();
  if (status === 'stopping' || status === 'requested')
    return <Notice tone="brand" message={t(`nextSteps.${status}`)} />;
  if (status === 'received' && dueOn) {
    return <Notice tone="brand" message={t('nextSteps.received', { day: format.day(dueOn) })} />;
  }
  return rejectionReason === null ? null : <Notice message={rejectionReason} />;
}

/** `children` are the actions on the claim. */
export function ClaimSection({ claim, children }: { claim: Claim; children?: ReactNode }) {
  const t = useAfterSalesStrings();
  const format = useFormat();
  const getClaimTitle = useClaimTitle();
  return (
    <>
      <Divider band />
      <Section
        gap={16}
        title={getClaimTitle(claim)}
        description={`${format.dateTime(claim.createdAt)} · ${t(`causes.${claim.cause}`)}`}
      >
        <StatusNotice claim={claim} />
        {claim.lines.map((line, index) => (
          <LineRow key={index} line={line}>
            {line.replacementLabel !== null && (
              <Text variant="caption" color="brand">
                {t('replacement', { label: line.replacementLabel })}
              </Text>
            )}
          </LineRow>
        ))}
        {claim.reason !== '' && <Text color="textMuted">{claim.reason}</Text>}
        <TrackingRow parcel={claim} />
        {hasRefund(claim) && <RefundBreakdown refund={claim} isSent={claim.refundSentAt !== null} />}
        {children}
      </Section>
    </>
  );
}
