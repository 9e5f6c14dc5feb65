import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge';
import { Stack } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Text } from '../../ui/text';
import type { ProductCardData } from './queries';
import { useOfferStrings } from './strings';

interface ProductPictureProps {
  product: Pick<ProductCardData, 'image' | 'isSoldOut' | 'lowStock'>;
  width: number;
  fluid?: boolean;
}

/** The product's square picture, marked when it is sold out or nearly so. */
export function ProductPicture({ product, width, fluid = false }: ProductPictureProps) {
  const t = useOfferStrings();
  return (
    <Stack>
      <Picture path={product.image} width={width} fluid={fluid} />
      {product.isSoldOut && (
        <Stack
          align="center"
          justify="center"
          background="scrim"
          radius="medium"
          style={StyleSheet.absoluteFill}
        >
          <Text bold color="onScrim">
            {t('soldOut')}
          </Text>
        </Stack>
      )}
      {product.lowStock !== null && (
        <Stack justify="flex-end" padding={6} style={StyleSheet.absoluteFill}>
          <Badge tone="overlay" label={t('lowStock', { count: product.lowStock })} />
        </Stack>
      )}
    </Stack>
  );
}
