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

interface ClaimSectionProps {
  claim: Claim;
  /** Words the next step for staff instead of the member. */
  isStaff?: boolean;
  /** The actions on the claim. */
  children?: ReactNode;
}

function StatusNotice({ claim, isStaff }: ClaimSectionProps) {
  const t = useAfterSalesStrings();
  const format = useFormat();
  const { status, dueOn, rejectionReason } = claim;
  const keyPrefix = isStaff ? 'staffNextSteps' : 'nextSteps';
  if (status === 'stopping' || status === 'requested')
    return <Notice tone="brand" message={t(`${keyPrefix}.${status}`)} />;
  if (status === 'received' && dueOn) {
    return <Notice tone="brand" message={t(`${keyPrefix}.received`, { day: format.day(dueOn) })} />;
  }
  return rejectionReason === null ? null : <Notice message={rejectionReason} />;
}

export function ClaimSection({ claim, isStaff, children }: ClaimSectionProps) {
  const t = useAfterSalesStrings();
  const format = useFormat();
  const getClaimTitle = useClaimTitle();
  const createdAt = format.dateTime(claim.createdAt);
  // `changeOfMind` is a cancellation's default cause, also that of an expired gift or an unpaid transfer.
  const isDefaultCause = claim.kind === 'cancellation' && claim.cause === 'changeOfMind';
  return (
    <>
      <Divider band />
      <Section
        gap={16}
        title={getClaimTitle(claim)}
        description={isDefaultCause ? createdAt : `${createdAt} · ${t(`causes.${claim.cause}`)}`}
      >
        <StatusNotice claim={claim} isStaff={isStaff} />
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
