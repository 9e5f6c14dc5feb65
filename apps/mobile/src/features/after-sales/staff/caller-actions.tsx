import { useState } from 'react';
import type { Address } from '@mall/core/contract/addresses';
import { staffAddressChangeSchema } from '@mall/core/contract/after-sales';
import { reasonBodySchema } from '@mall/core/contract/console';
import { isAddressChangeable } from '@mall/core/order-claims/claim-rules';
import { api } from '../../../platform/api';
import { Button } from '../../../ui/button';
import { confirmDiscard } from '../../../ui/form/use-unsaved-changes-guard';
import { Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { useAddressStrings } from '../../addresses/strings';
import { FormAction, ReasonAction } from '../../console/actions';
import type { Order } from '../../orders/queries';
import { ClaimFields } from '../claim-form/claim-fields';
import { ClaimSubmitBar } from '../claim-form/claim-submit-bar';
import { useClaimForm, type ClaimFormKind } from '../claim-form/use-claim-form';
import { hasClaimableLines } from '../order-lines';
import { useAfterSalesStrings } from '../strings';
import { useStaffOrderStrings } from './strings';

interface ClaimActionProps {
  order: Order;
  kind: ClaimFormKind;
  label: string;
}

function ClaimSheet({ order, kind, label, onClose }: ClaimActionProps & { onClose: () => void }) {
  const t = useStaffOrderStrings();
  const claimForm = useClaimForm({
    order,
    initialKind: kind,
    isStaff: true,
    reasonSchema: reasonBodySchema,
    onDone: onClose,
  });

  async function closeSheet() {
    if (!claimForm.form.hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={label}
      onClose={() => void closeSheet()}
      footer={<ClaimSubmitBar claimForm={claimForm} />}
    >
      <ClaimFields claimForm={claimForm} reasonLabel={t('reason')} />
    </Sheet>
  );
}

function ClaimAction(props: ClaimActionProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {hasClaimableLines(props.order, props.kind) && (
        <Button variant="outline" size="small" label={props.label} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && <ClaimSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ChangeAddressAction({ orderId, address }: { orderId: string; address: Address }) {
  const t = useStaffOrderStrings();
  const tAfterSales = useAfterSalesStrings();
  const tAddress = useAddressStrings();
  return (
    <FormAction
      variant="outline"
      label={tAfterSales('changeAddress')}
      schema={staffAddressChangeSchema}
      messages={{ recipientPhone: tAddress('invalidPhone'), postcode: tAddress('invalidPostcode') }}
      initialValues={{ ...address, reason: '' }}
      fields={[
        { name: 'recipientName', type: 'text', label: tAddress('recipientName'), half: true },
        {
          name: 'recipientPhone',
          type: 'text',
          kind: 'phone',
          label: tAddress('recipientPhone'),
          half: true,
        },
        { name: 'address', type: 'text', label: tAddress('address') },
        { name: 'addressDetail', type: 'text', label: tAddress('addressDetail'), half: true },
        { name: 'postcode', type: 'text', kind: 'postcode', label: tAddress('postcode'), half: true },
        { name: 'deliveryNote', type: 'text', label: tAddress('deliveryNote') },
        { name: 'reason', type: 'multiline', label: t('reason') },
      ]}
      run={(body) => api.put('/api/staff/orders/{id}/address', { params: { path: { id: orderId } }, body })}
    />
  );
}

/** What staff can do to an order for a member who calls. */
export function CallerActions({ order }: { order: Order }) {
  const t = useAfterSalesStrings();
  return (
    <Row wrap gap={8}>
      <ClaimAction order={order} kind="cancellation" label={t('cancelOrder')} />
      <ClaimAction order={order} kind="return" label={t('returnOrder')} />
      {order.paymentStatus === 'awaitingDeposit' && (
        <ReasonAction
          variant="outline"
          label={t('cancelOrder')}
          run={(body) =>
            api.post('/api/staff/orders/{id}/cancel-unpaid', { params: { path: { id: order.id } }, body })
          }
        />
      )}
      {order.address && isAddressChangeable(order.shipments) && (
        <ChangeAddressAction orderId={order.id} address={order.address} />
      )}
    </Row>
  );
}
