import { recordOptionsParamsSchema } from '@mall/core/contract/console';
import { addDays, getKstDay } from '@mall/core/time/kst';
import { applyImportJob } from '@mall/server/features/spreadsheets/apply-import';
import { buildUploadForm } from '../fixtures/spreadsheets.ts';
import { REASON_BODY, type Walk } from './walk.ts';

async function walkRecordSearch({ product, asStaff }: Walk) {
  for (const kind of recordOptionsParamsSchema.shape.kind.options) {
    await asStaff('GET /api/staff/record-options/{kind}', { variant: kind, params: { kind } });
  }
  const queries = {
    code: { search: product.code },
    'whole title': { search: product.title },
    'common word': { search: '청소기' },
    status: { status: 'draft' },
    category: { categoryId: product.categoryId },
  };
  for (const [variant, query] of Object.entries(queries))
    await asStaff('GET /api/staff/products', { variant, query });
  await asStaff('GET /api/staff/coupons', { variant: 'source', query: { source: 'monthly' } });
}

async function walkEditorSearch({ asStaff }: Walk) {
  const searches = [
    { kind: 'sellers', commonWord: '상회', listRoute: 'GET /api/staff/sellers' },
    { kind: 'coupons', commonWord: '쿠폰', listRoute: 'GET /api/staff/coupons' },
    { kind: 'liveStreams', commonWord: '라이브', listRoute: 'GET /api/staff/live-streams' },
    { kind: 'broadcasts', commonWord: '청소기', listRoute: null },
  ] as const;
  for (const { kind, commonWord, listRoute } of searches) {
    for (const [variant, search] of Object.entries({ 'common word': commonWord, 'no match': '없는이름' })) {
      await asStaff('GET /api/staff/record-options/{kind}', {
        variant: `${kind}, ${variant}`,
        params: { kind },
        query: { search },
      });
      if (listRoute) await asStaff(listRoute, { variant, query: { search } });
    }
  }
}

async function walkStaffLog({ context, member, merchandiser, asStaff }: Walk) {
  const earlierDay = addDays(getKstDay(context.clock.now()), -200);
  const queries = {
    author: { search: merchandiser.name },
    target: { search: member.id },
    'common reason': { search: REASON_BODY.reason },
    'rare reason': { search: '중복 가입' },
    action: { action: 'getMember' },
    day: { from: earlierDay, to: earlierDay },
    'until a day': { to: earlierDay },
    'many authors until a day': { search: '상담원', to: earlierDay },
  };
  for (const [variant, query] of Object.entries(queries))
    await asStaff('GET /api/staff/log', { variant, query });
  const { items: entries } = await asStaff('GET /api/staff/log');
  await asStaff('GET /api/staff/log/{id}', { params: entries[0] });
}

async function walkSpreadsheets({ context, merchandiser, product, asStaff }: Walk) {
  await asStaff('GET /api/staff/import-templates/{kind}', {
    params: { kind: 'products' },
    query: { format: 'csv' },
  });
  const upload = await asStaff('POST /api/staff/imports', {
    query: { kind: 'products', fileName: 'stock.csv' },
    body: buildUploadForm(`상품코드,판매상태\n${product.code},판매중`),
  });
  await asStaff('POST /api/staff/imports/{id}/apply', { params: upload });
  await applyImportJob.handle(context, { importId: upload.id, staffId: merchandiser.id });
  await asStaff('GET /api/staff/imports');
  await asStaff('GET /api/staff/imports/{id}', { params: upload });
  await asStaff('GET /api/staff/shipment-exports');
}

async function walkDiagnostics({ asGuest, asStaff }: Walk) {
  await asGuest('POST /api/diagnostics', {
    body: {
      platform: 'ios',
      appVersion: '1.0.0',
      osVersion: null,
      model: null,
      events: [{ type: 'screenView', screen: 'Product' }],
    },
  });
  await asStaff('GET /api/staff/diagnostics');
}

export async function walkConsole(walk: Walk): Promise<void> {
  const { context, asStaff } = walk;
  await asStaff('GET /api/staff/queue-counts');
  await asStaff('GET /api/staff/dashboard');
  await asStaff('GET /api/staff/dashboard/broadcasts', {
    query: { day: addDays(getKstDay(context.clock.now()), -1) },
  });
  await walkRecordSearch(walk);
  await walkEditorSearch(walk);
  await walkStaffLog(walk);
  await walkSpreadsheets(walk);
  await walkDiagnostics(walk);
}
