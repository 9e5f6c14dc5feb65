import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Divider, Stack } from '../../ui/layout';
import { Section } from '../../ui/section';
import { LineRow } from '../orders/line-row';
import type { Quote } from './queries';
import { useCheckoutStrings } from './strings';

type ShortLine = Quote['shortLines'][number];

interface ShortLinesSectionProps {
  lines: ShortLine[];
  disabled: boolean;
  onChangeQuantity: (skuId: string, qty: number) => void;
}

function getShortageKey({ shortage, availableQty }: ShortLine) {
  return shortage === 'soldOut' && availableQty > 0 ? 'onlyLeft' : shortage;
}

export function ShortLinesSection({ lines, disabled, onChangeQuantity }: ShortLinesSectionProps) {
  const t = useCheckoutStrings();
  return (
    <>
      <Section title={t('shortLines')} gap={16}>
        {lines.map((line) => (
          <Stack key={line.skuId} gap={8}>
            <LineRow line={line}>
              <Badge tone="warning" label={t(getShortageKey(line), { count: line.availableQty })} />
            </LineRow>
            {line.availableQty > 0 && (
              <Button
                size="small"
                variant="secondary"
                label={t('buyFewer', { count: line.availableQty })}
                disabled={disabled}
                onPress={() => onChangeQuantity(line.skuId, line.availableQty)}
              />
            )}
          </Stack>
        ))}
      </Section>
      <Divider band />
    </>
  );
}
