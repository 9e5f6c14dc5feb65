import { claimInputSchema } from '@mall/core/contract/order-claims';
import { useAppNavigation } from '../../platform/navigation';
import { EmptyState } from '../../ui/empty-state';
import { useUnsavedChangesGuard } from '../../ui/form/use-unsaved-changes-guard';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useOrder, type Order } from '../orders/queries';
import { useOrderStrings } from '../orders/strings';
import { ClaimFields } from './claim-form/claim-fields';
import { ClaimSubmitBar } from './claim-form/claim-submit-bar';
import { useClaimForm, type ClaimFormKind } from './claim-form/use-claim-form';
import { useAfterSalesStrings } from './strings';

function LoadedClaimScreen({ order, kind, title }: { order: Order; kind: ClaimFormKind; title: string }) {
  const t = useAfterSalesStrings();
  const tOrder = useOrderStrings();
  const navigation = useAppNavigation();
  const showOrder = () => navigation.popTo('OrderDetail', { orderId: order.id });
  const claimForm = useClaimForm({
    order,
    initialKind: kind,
    isStaff: false,
    reasonSchema: claimInputSchema.pick({ reason: true }),
    onDone: showOrder,
  });
  useUnsavedChangesGuard(claimForm.form.hasUnsavedChanges);

  if (claimForm.lines.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          title={t('form.nothingLeft')}
          action={{ label: tOrder('viewOrder'), onPress: showOrder }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} padded bottomBar={<ClaimSubmitBar claimForm={claimForm} />}>
      <ClaimFields claimForm={claimForm} reasonLabel={t('form.reason')} />
    </Screen>
  );
}

export function ClaimScreen({ orderId, kind }: { orderId: string; kind: ClaimFormKind }) {
  const t = useAfterSalesStrings();
  const orderQuery = useOrder(orderId);
  const title = t(kind === 'cancellation' ? 'cancelOrder' : 'returnOrder');
  if (orderQuery.data) return <LoadedClaimScreen order={orderQuery.data} kind={kind} title={title} />;
  return (
    <Screen title={title}>
      <QueryView query={orderQuery}>{() => null}</QueryView>
    </Screen>
  );
}
