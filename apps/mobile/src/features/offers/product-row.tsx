import type { ReactNode } from 'react';
import { Row, Stack } from '../../ui/layout';
import { Skeleton } from '../../ui/skeleton';
import { ProductFacts } from './product-facts';
import { ProductLink, type ProductLinkProps } from './product-link';
import { ProductPicture } from './product-picture';

const PICTURE_WIDTH = 112;
const COMPACT_PICTURE_WIDTH = 76;
/** `trailing` moves to a second line rather than leave the link less than this, which would split a price. */
const MIN_LINK_WIDTH = 200;

interface ProductRowProps extends ProductLinkProps {
  /** Keeps one line of the title, the sale price and the shipping fee. */
  compact?: boolean;
  /** A separate control at the end of the row, such as Buy. */
  trailing?: ReactNode;
}

export function ProductRow({ compact, trailing, ...linkProps }: ProductRowProps) {
  return (
    <Row wrap justify="flex-end" gap={8}>
      <ProductLink
        {...linkProps}
        direction="row"
        align="flex-start"
        gap={12}
        style={{ flexGrow: 1, flexBasis: MIN_LINK_WIDTH }}
      >
        <ProductPicture product={linkProps.product} width={compact ? COMPACT_PICTURE_WIDTH : PICTURE_WIDTH} />
        <Stack flex>
          <ProductFacts product={linkProps.product} compact={compact} />
        </Stack>
      </ProductLink>
      {trailing}
    </Row>
  );
}

export function ProductRowSkeleton() {
  return (
    <Row align="flex-start" gap={12}>
      <Skeleton width={PICTURE_WIDTH} aspectRatio={1} radius="medium" />
      <Stack flex gap={8}>
        <Skeleton />
        <Skeleton width="70%" />
        <Skeleton width="45%" height={24} />
      </Stack>
    </Row>
  );
}
