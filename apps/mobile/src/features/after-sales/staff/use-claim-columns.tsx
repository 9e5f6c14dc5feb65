import type { ApiResponse } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import type { Column } from '../../console/list/record-row';
import { useOrderStrings } from '../../orders/strings';
import { useClaimTitle } from '../use-claim-title';
import { DueBadge } from '../../console/due-badge';
import { useStaffOrderStrings } from './strings';

export function useClaimColumns(): Column<ApiResponse<'/api/staff/order-claims'>['items'][number]>[] {
  const t = useStaffOrderStrings();
  const tOrder = useOrderStrings();
  const format = useFormat();
  const getClaimTitle = useClaimTitle();
  return [
    { title: t('item'), flex: 2.5, render: (claim) => claim.title },
    { title: tOrder('number'), flex: 2.2, render: (claim) => claim.orderNumber },
    { title: t('buyer'), tableOnly: true, render: (claim) => claim.buyerName },
    { title: t('status'), flex: 2, render: getClaimTitle },
    { title: t('requestedOn'), flex: 1.3, tableOnly: true, render: (claim) => format.day(claim.createdAt) },
    {
      title: t('dueOn'),
      flex: 2,
      render: ({ status, dueOn }) =>
        (status === 'stopping' || status === 'received') && dueOn !== null && <DueBadge day={dueOn} />,
    },
  ];
}
