import { useState } from 'react';
import { Chart } from '../../ui/chart';
import { QueryView } from '../../ui/query-view';
import { ConsolePage } from '../console/console-page';
import { HolidayCoverageNotice } from '../delivery/staff/holiday-coverage-notice';
import { BroadcastPanel } from './broadcast-panel';
import { CouponPanel } from './coupon-panel';
import { FirstReplyPanel } from './first-reply-panel';
import { LowStockPanel } from './low-stock-panel';
import { Panel, PanelRow } from './panel';
import { DEFAULT_DAY_COUNT, PeriodChip } from './period-chip';
import { useDashboard, type Dashboard } from './queries';
import { SalesSummary } from './sales-summary';
import { useDashboardStrings } from './strings';
import { useDashboardFormat } from './use-dashboard-format';
import { WaitingQueues } from './waiting-queues';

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
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const query = useDashboard(dayCount);
  return (
    <ConsolePage actions={<PeriodChip dayCount={dayCount} onChange={setDayCount} />}>
      <HolidayCoverageNotice />
      <QueryView query={query}>{(dashboard) => <DashboardPanels {...dashboard} />}</QueryView>
    </ConsolePage>
  );
}
