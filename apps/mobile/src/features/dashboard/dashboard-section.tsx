import { useState } from 'react';
import { Chart } from '../../ui/chart';
import { Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { SelectChip } from '../../ui/select-chip';
import { ConsolePage } from '../console/console-page';
import { HolidayCoverageNotice } from '../delivery/staff/holiday-coverage-notice';
import { BroadcastPanel } from './broadcast-panel';
import { CouponPanel } from './coupon-panel';
import { FirstReplyPanel } from './first-reply-panel';
import { LowStockPanel } from './low-stock-panel';
import { Panel, PanelRow } from './panel';
import { useDashboard, type Dashboard } from './queries';
import { SalesSummary } from './sales-summary';
import { useDashboardStrings } from './strings';
import { useDashboardFormat } from './use-dashboard-format';
import { WaitingQueues } from './waiting-queues';

const DAY_COUNTS = [7, 30, 90];
const DEFAULT_DAY_COUNT = 30;

function DashboardPanels({ days, coupons, lowStock }: Dashboard) {
  const t = useDashboardStrings();
  const format = useDashboardFormat();
  const listPoints = (figure: 'salesWon' | 'orderCount') =>
    days.map((day) => ({ label: format.day(day.day), value: day[figure] }));
  return (
    <>
      <SalesSummary days={days} />
      <WaitingQueues />
      <PanelRow>
        <Panel title={t('salesByDay')} note={t('salesNote')}>
          <Chart label={t('salesByDay')} points={listPoints('salesWon')} formatValue={format.won} />
        </Panel>
        <Panel title={t('ordersByDay')} note={t('ordersNote')}>
          <Chart
            kind="line"
            label={t('ordersByDay')}
            points={listPoints('orderCount')}
            formatValue={format.orders}
          />
        </Panel>
      </PanelRow>
      <PanelRow>
        <BroadcastPanel />
      </PanelRow>
      <PanelRow>
        <LowStockPanel lowStock={lowStock} />
        <CouponPanel coupons={coupons} />
      </PanelRow>
      <PanelRow>
        <FirstReplyPanel days={days} kind="chats" />
        <FirstReplyPanel days={days} kind="inquiries" />
      </PanelRow>
    </>
  );
}

export default function DashboardSection() {
  const t = useDashboardStrings();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const query = useDashboard(dayCount);
  const periods = DAY_COUNTS.map((count) => ({ value: count, label: t('lastDays', { count }) }));
  return (
    <ConsolePage
      actions={
        <Stack paddingX={12}>
          <SelectChip label={t('period')} options={periods} value={dayCount} onChange={setDayCount} />
        </Stack>
      }
    >
      <HolidayCoverageNotice />
      <QueryView query={query}>{(dashboard) => <DashboardPanels {...dashboard} />}</QueryView>
    </ConsolePage>
  );
}
