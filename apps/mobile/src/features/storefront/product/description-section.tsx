import { useFormat } from '../../../ui/format';
import { Card, Row } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import type { ProductOffer } from '../../offers/queries';
import type { ProductDetail } from './queries';
import { StockBadge } from './stock-badge';
import { useProductStrings } from './strings';

function OptionPrices({ offer }: { offer: ProductOffer }) {
  const t = useProductStrings();
  const format = useFormat();
  return (
    <Card>
      <Text bold heading={3}>
        {t('options')}
      </Text>
      {offer.options.map(({ id, label, extraPrice, isSoldOut, lowStock }) => (
        <Row key={id} accessible gap={8}>
          <Row flex wrap gap={8}>
            <Text color="textMuted">{label}</Text>
            <StockBadge isSoldOut={isSoldOut} lowStock={lowStock} />
          </Row>
          <Text tabular>{format.won(offer.salePrice + extraPrice)}</Text>
        </Row>
      ))}
    </Card>
  );
}

export function DescriptionSection({ product: { offer, description, code } }: { product: ProductDetail }) {
  const t = useProductStrings();
  return (
    <Section title={t('description')} gap={16}>
      {description !== '' && <Text>{description}</Text>}
      {offer.hasOptions && <OptionPrices offer={offer} />}
      <Text variant="caption" color="textMuted" selectable>
        {t('code', { code })}
      </Text>
    </Section>
  );
}
