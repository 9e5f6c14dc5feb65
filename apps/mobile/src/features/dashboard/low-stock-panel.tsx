import { LOW_STOCK_THRESHOLD } from '@mall/core/contract/offers';
import { Badge } from '../../ui/badge';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useConsole } from '../console/use-console';
import { Panel } from './panel';
import type { Dashboard } from './queries';
import { useDashboardStrings } from './strings';

export function LowStockPanel({ lowStock }: Pick<Dashboard, 'lowStock'>) {
  const t = useDashboardStrings();
  const { openSection } = useConsole();
  return (
    <Panel title={t('lowStock.title')} note={t('lowStock.note', { count: LOW_STOCK_THRESHOLD })}>
      <Stack>
        {lowStock.length === 0 && <Text color="textMuted">{t('lowStock.empty')}</Text>}
        {lowStock.map(({ skuId, productId, title, optionLabel, stock }) => (
          <ListRow
            key={skuId}
            title={title}
            description={optionLabel ?? undefined}
            trailing={
              <Stack>
                {stock === 0 ? (
                  <Badge tone="warning" label={t('lowStock.soldOut')} />
                ) : (
                  <Badge label={t('lowStock.left', { count: stock })} />
                )}
              </Stack>
            }
            onPress={() => openSection('products', { id: productId })}
          />
        ))}
      </Stack>
    </Panel>
  );
}
