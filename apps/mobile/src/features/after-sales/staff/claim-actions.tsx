import { claimCompletionSchema } from '@mall/core/contract/after-sales';
import { trackingSchema } from '@mall/core/contract/orders';
import { getNextClaimStatus, type ClaimEvent } from '@mall/core/order-claims/claim-machine';
import { REFUND_DUE_BUSINESS_DAYS } from '@mall/core/order-claims/claim-rules';
import { api } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { Row } from '../../../ui/layout';
import { ActionButton, FormAction, ReasonAction } from '../../console/actions';
import type { Claim } from '../order-lines';
import { useAfterSalesStrings } from '../strings';
import { useStaffOrderStrings } from './strings';
import { useCarrierOptions } from './use-carrier-options';

const exchangeFormSchema = trackingSchema.extend({ isResellable: claimCompletionSchema.shape.isResellable });

function RefundAction({ claim }: { claim: Claim }) {
  const t = useStaffOrderStrings();
  const format = useFormat();
  return (
    <FormAction
      label={t(`complete.${claim.kind}`)}
      message={t('refundMessage', { refund: format.won(claim.refundWon) })}
      schema={claimCompletionSchema}
      initialValues={{ isResellable: claim.cause === 'changeOfMind' }}
      fields={[{ name: 'isResellable', type: 'switch', label: t('isResellable') }]}
      run={(body, header) =>
        api.post('/api/staff/order-claims/{id}/complete', {
          params: { header, path: { id: claim.id } },
          body,
        })
      }
    />
  );
}

function ShipReplacementAction({ claim }: { claim: Claim }) {
  const t = useStaffOrderStrings();
  const carrierOptions = useCarrierOptions();
  return (
    <FormAction
      label={t('complete.exchange')}
      schema={exchangeFormSchema}
      messages={{ trackingNumber: t('invalidTrackingNumber') }}
      initialValues={{ carrier: null, trackingNumber: '', isResellable: claim.cause === 'changeOfMind' }}
      fields={[
        { name: 'carrier', type: 'select', label: t('carrier'), options: carrierOptions },
        { name: 'trackingNumber', type: 'text', kind: 'digits', label: t('trackingNumber') },
        { name: 'isResellable', type: 'switch', label: t('isResellable') },
      ]}
      run={({ isResellable, ...tracking }, header) =>
        api.post('/api/staff/order-claims/{id}/complete', {
          params: { header, path: { id: claim.id } },
          body: { isResellable, tracking },
        })
      }
    />
  );
}

export function ClaimActions({ claim }: { claim: Claim }) {
  const t = useStaffOrderStrings();
  const tAfterSales = useAfterSalesStrings();
  const path = { id: claim.id };
  const isAllowed = (event: ClaimEvent) => getNextClaimStatus(claim.status, event) !== null;
  const CompleteAction = claim.kind === 'exchange' ? ShipReplacementAction : RefundAction;
  return (
    <Row wrap gap={8}>
      {isAllowed('receive') && (
        <ActionButton
          label={t('receive')}
          message={t('receiveMessage', { count: REFUND_DUE_BUSINESS_DAYS })}
          run={(header) => api.post('/api/staff/order-claims/{id}/receive', { params: { header, path } })}
        />
      )}
      {isAllowed('complete') && <CompleteAction claim={claim} />}
      {isAllowed('withdraw') && (
        <ReasonAction
          variant="outline"
          label={tAfterSales('withdraw.action')}
          run={(body, header) =>
            api.post('/api/staff/order-claims/{id}/withdraw', { params: { header, path }, body })
          }
        />
      )}
      {isAllowed('reject') && (
        <ReasonAction
          variant="danger"
          label={t('reject')}
          message={t('rejectMessage')}
          run={(body, header) =>
            api.post('/api/staff/order-claims/{id}/reject', { params: { header, path }, body })
          }
        />
      )}
    </Row>
  );
}
