import { Fragment, type ReactNode } from 'react';
import { Card } from '../../ui/layout';
import { LineRow } from '../orders/line-row';
import { ShipmentFrame } from '../orders/order-sections';
import type { Order } from '../orders/queries';
import { listLiveLines, type OrderLine, type Shipment } from './order-lines';
import { ShipmentTimeline } from './shipment-timeline';
import { TrackingRow } from './tracking-row';

interface ShipmentSectionProps {
  order: Order;
  shipment: Shipment;
  renderLine?: (line: OrderLine) => ReactNode;
  /** Shown under the lines. */
  children?: ReactNode;
}

/** Draws nothing for a shipment with no units left, since its claims show them. */
export function ShipmentSection({ order, shipment, renderLine, children }: ShipmentSectionProps) {
  const lines = listLiveLines(order, shipment);
  if (lines.length === 0) return null;
  return (
    <ShipmentFrame shipment={shipment}>
      {order.paidAt !== null && (
        <Card>
          <ShipmentTimeline shipment={shipment} paidAt={order.paidAt} />
        </Card>
      )}
      <TrackingRow parcel={shipment} />
      {lines.map((line) => (
        <Fragment key={[line.id, line.optionId].join()}>
          {renderLine ? renderLine(line) : <LineRow line={line} />}
        </Fragment>
      ))}
      {children}
    </ShipmentFrame>
  );
}
