import { useFormat } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ProductCardData } from '../offers/queries';

export function SalePrice({ product: { discountPercent, salePrice } }: { product: ProductCardData }) {
  const format = useFormat();
  return (
    <Row wrap style={{ columnGap: 4 }}>
      {discountPercent > 0 && (
        <Text bold tabular color="sale">
          {discountPercent}%
        </Text>
      )}
      <Text bold tabular>
        {format.won(salePrice)}
      </Text>
    </Row>
  );
}
