import { z } from 'zod';
import { trackingSchema } from '@mall/core/contract/orders';
import { api, type ApiResponse } from '../../../platform/api';
import { TextField } from '../../../ui/form/text-field';
import { Row, Stack } from '../../../ui/layout';
import { ActionButton, FormAction } from '../../console/actions';
import { useStaffOrderStrings } from './strings';
import { useCarrierOptions } from './use-carrier-options';

type ListedShipment = ApiResponse<'/api/staff/shipments'>['items'][number];

interface ShipmentActionsProps {
  /** All have the same status. */
  shipments: Omit<ListedShipment, 'title' | 'buyerName'>[];
  onSuccess?: () => void;
}

const shipFormSchema = z.object({
  carrier: trackingSchema.shape.carrier,
  parcels: z.array(z.object({ id: z.string(), trackingNumber: trackingSchema.shape.trackingNumber })),
});

function ShipAction({
  shipments,
  isCorrection,
  onSuccess,
}: ShipmentActionsProps & { isCorrection?: boolean }) {
  const t = useStaffOrderStrings();
  const carrierOptions = useCarrierOptions();
  const getFieldPath = (index: number) => `parcels.${index}.trackingNumber`;
  return (
    <FormAction
      label={t(isCorrection ? 'correctTracking' : 'ship')}
      variant={isCorrection ? 'outline' : 'secondary'}
      schema={shipFormSchema}
      messages={Object.fromEntries(
        shipments.map((_, index) => [getFieldPath(index), t('invalidTrackingNumber')]),
      )}
      initialValues={{
        carrier: shipments[0]?.carrier ?? null,
        parcels: shipments.map(({ id, trackingNumber }) => ({ id, trackingNumber: trackingNumber ?? '' })),
      }}
      fields={[
        { name: 'carrier', type: 'select', label: t('carrier'), options: carrierOptions },
        {
          name: 'parcels',
          type: 'custom',
          label: t('trackingNumber'),
          render: (form) => (
            <Stack gap={12}>
              {form.values.parcels.map(({ id }, index) => {
                const shipment = shipments.find((candidate) => candidate.id === id);
                const label = [shipment?.orderNumber, shipment?.sellerName].join(' · ');
                return (
                  <TextField
                    key={id}
                    kind="digits"
                    label={label}
                    {...form.fieldAt<string>(getFieldPath(index))}
                  />
                );
              })}
            </Stack>
          ),
        },
      ]}
      run={({ carrier, parcels }) =>
        api.post('/api/staff/shipments/ship', {
          body: { shipments: parcels.map((parcel) => ({ ...parcel, carrier })) },
        })
      }
      onSuccess={onSuccess}
    />
  );
}

/** The next step of one shipment or of many. */
export function ShipmentActions({ shipments, onSuccess }: ShipmentActionsProps) {
  const t = useStaffOrderStrings();
  const status = shipments[0]?.status;
  const body = { shipmentIds: shipments.map((shipment) => shipment.id) };
  return (
    <Row wrap gap={8}>
      {status === 'paid' && (
        <ActionButton
          label={t('prepare')}
          message={t('prepareMessage')}
          run={() => api.post('/api/staff/shipments/prepare', { body })}
          onSuccess={onSuccess}
        />
      )}
      {status === 'preparing' && <ShipAction shipments={shipments} onSuccess={onSuccess} />}
      {status === 'shipped' && (
        <>
          <ActionButton
            label={t('deliver')}
            message={t('deliverMessage')}
            run={() => api.post('/api/staff/shipments/deliver', { body })}
            onSuccess={onSuccess}
          />
          <ShipAction isCorrection shipments={shipments} onSuccess={onSuccess} />
        </>
      )}
    </Row>
  );
}
