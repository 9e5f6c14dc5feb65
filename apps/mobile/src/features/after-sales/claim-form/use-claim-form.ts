import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';
import type { ClaimKind } from '@mall/core/contract/claim-states';
import type { ClaimCause, ClaimSelection } from '@mall/core/contract/order-claims';
import { api, hasErrorCode, useIdempotencyKey } from '../../../platform/api';
import { useForm } from '../../../ui/form/use-form';
import { showToast } from '../../../ui/toast';
import type { Order } from '../../orders/queries';
import { listClaimableLines, type ClaimableLine } from '../order-lines';
import { refreshOrders } from '../../payments/refresh-orders';
import { useAfterSalesStrings } from '../strings';

/** The return form also offers an exchange. */
export type ClaimFormKind = Exclude<ClaimKind, 'exchange'>;

type LineChoice = ClaimSelection['lines'][number];

interface ClaimFormOptions {
  order: Order;
  initialKind: ClaimFormKind;
  isStaff: boolean;
  reasonSchema: z.ZodType<{ reason: string }>;
  onDone: () => void;
}

function chooseWholeLines(lines: ClaimableLine[]): LineChoice[] {
  return lines.map(({ id, qty }) => ({ lineId: id, qty }));
}

/** What is being claimed. Choices are clamped to `lines`, which shrink if the order changes meanwhile. */
function useClaimSelection(lines: ClaimableLine[], initialKind: ClaimKind) {
  const [kind, setKind] = useState(initialKind);
  const [cause, setCause] = useState<ClaimCause>('changeOfMind');
  const [choices, setChoices] = useState(lines.length === 1 ? chooseWholeLines(lines) : []);

  const selectedLines = lines.flatMap((line) => {
    const choice = choices.find(({ lineId }) => lineId === line.id);
    return choice && choice.qty > 0 ? [{ ...choice, qty: Math.min(choice.qty, line.qty) }] : [];
  });
  return {
    selection: { kind, cause, lines: selectedLines },
    isEverythingSelected: lines.every((line) =>
      selectedLines.some(({ lineId, qty }) => lineId === line.id && qty === line.qty),
    ),
    setKind,
    setCause,
    setLineChoice: (choice: LineChoice) =>
      setChoices([...choices.filter(({ lineId }) => lineId !== choice.lineId), choice]),
    setEverythingSelected: (isSelected: boolean) => setChoices(isSelected ? chooseWholeLines(lines) : []),
  };
}

/** The state of the cancel and return forms, for a member or for staff acting for one. */
export function useClaimForm({ order, initialKind, isStaff, reasonSchema, onDone }: ClaimFormOptions) {
  const t = useAfterSalesStrings();
  const withIdempotencyKey = useIdempotencyKey();
  const lines = listClaimableLines(order, initialKind);
  const selectionState = useClaimSelection(lines, initialKind);
  const { selection } = selectionState;
  const orderPath = isStaff ? '/api/staff/orders/{id}' : '/api/orders/{id}';
  const path = { id: order.id };

  const refundQuery = useQuery({
    queryKey: ['refund-preview', orderPath, path, selection],
    queryFn: ({ signal }) =>
      api.post(`${orderPath}/refund-preview`, { params: { path }, body: selection, signal }),
    enabled: selection.lines.length > 0,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const exchangeOptionsQuery = useQuery({
    queryKey: ['orders', 'exchange-options', orderPath, path],
    queryFn: ({ signal }) => api.get(`${orderPath}/exchange-options`, { params: { path }, signal }),
    enabled: selection.kind === 'exchange',
  });
  const shownRefund = refundQuery.isSuccess && !refundQuery.isPlaceholderData ? refundQuery.data : undefined;

  async function submitClaim({ reason }: { reason: string }) {
    if (!shownRefund) return;
    const body = { ...selection, reason, expectedRefundWon: shownRefund.refundWon };
    try {
      await withIdempotencyKey(body, (header) =>
        api.post(`${orderPath}/claims`, { params: { header, path }, body }),
      );
    } catch (error) {
      if (hasErrorCode(error, 'refundChanged')) void refundQuery.refetch();
      throw error;
    } finally {
      refreshOrders();
    }
    showToast(t(`form.done.${selection.kind}`));
    onDone();
  }

  const form = useForm({ schema: reasonSchema, initialValues: { reason: '' }, onSubmit: submitClaim });
  return {
    ...selectionState,
    lines,
    isStaff,
    form,
    refundQuery,
    exchangeOptionsQuery,
    canSubmit: shownRefund !== undefined && shownRefund.refundWon >= 0,
  };
}

export type ClaimForm = ReturnType<typeof useClaimForm>;
