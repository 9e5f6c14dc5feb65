import { stockAdjustmentInputSchema } from '@mall/core/contract/catalog-staff';
import { useState } from 'react';
import { api } from '../../../platform/api';
import { Button } from '../../../ui/button';
import { useFormat } from '../../../ui/format';
import { KeyValue } from '../../../ui/key-value';
import { Card, Row } from '../../../ui/layout';
import { FormAction } from '../../console/actions';
import { useConsoleStrings } from '../../console/strings';
import type { StaffProduct } from './product-values';
import { StockHistorySheet } from './stock-history-sheet';
import { useCatalogEditorStrings } from './strings';

function AdjustStockAction({ product: { id, options } }: { product: StaffProduct }) {
  const t = useCatalogEditorStrings();
  const tConsole = useConsoleStrings();
  const hasOptions = options.length > 0;
  return (
    <FormAction
      label={t('stock.adjust')}
      message={t('stock.explanation')}
      schema={stockAdjustmentInputSchema}
      messages={{ delta: t('stock.zeroDelta') }}
      initialValues={{ skuId: hasOptions ? null : id, delta: null, reason: '' }}
      fields={[
        {
          name: 'skuId',
          type: 'select',
          label: t('product.option'),
          options: options.map((option) => ({ value: option.id, label: option.label })),
          hidden: !hasOptions,
        },
        { name: 'delta', type: 'number', signed: true, label: t('stock.delta'), hint: t('stock.deltaHint') },
        { name: 'reason', type: 'text', label: tConsole('action.reason') },
      ]}
      run={(body, header) =>
        api.post('/api/staff/products/{id}/stock-adjustments', { params: { path: { id }, header }, body })
      }
    />
  );
}

export function StockPanel({ product }: { product: StaffProduct }) {
  const t = useCatalogEditorStrings();
  const format = useFormat();
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  return (
    <Card role="group" aria-label={t('stock.title')} gap={8}>
      <KeyValue strong label={t('stock.current')} value={format.number(product.stock)} />
      {product.options.map(({ id, label, stock }) => (
        <KeyValue key={id} label={label} value={format.number(stock)} />
      ))}
      <Row wrap gap={8}>
        <AdjustStockAction product={product} />
        <Button
          variant="text"
          size="small"
          label={t('stock.history')}
          onPress={() => setIsHistoryOpen(true)}
        />
      </Row>
      {isHistoryOpen && <StockHistorySheet productId={product.id} onClose={() => setIsHistoryOpen(false)} />}
    </Card>
  );
}
