import { memo } from 'react';
import { Deferred } from '../../../ui/deferred';
import { Divider } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { AiringNotice } from '../../broadcasts/airing-notice';
import { SellerDetails } from '../../catalog/seller-details';
import { useSellerStrings } from '../../catalog/seller-strings';
import { SupportLinks } from '../../chat/support-links';
import { ClaimTicket } from '../../coupons/claim-ticket';
import { LiveMomentLink } from '../../live/live-moment-link';
import { PriceBlock } from '../../offers/price-block';
import { ReviewsSection } from '../../reviews/reviews-section';
import { DeliveryTerms } from './delivery-terms';
import { DescriptionSection } from './description-section';
import { PictureCarousel } from './picture-carousel';
import { ProductHeading } from './product-heading';
import type { ProductDetail } from './queries';
import { ReturnsSection } from './returns-section';

interface ProductSectionsProps {
  product: ProductDetail;
  refetch: () => unknown;
}

const LowerSections = memo(function LowerSections({ product }: { product: ProductDetail }) {
  const translateSeller = useSellerStrings();
  return (
    <>
      <Divider band />
      <DescriptionSection product={product} />
      <Divider band />
      <ReviewsSection productId={product.offer.id} />
      <Divider band />
      <SupportLinks subject={{ productId: product.offer.id }} />
      <Divider band />
      <Section title={translateSeller('title')}>
        <SellerDetails seller={product.seller} />
      </Section>
      <Divider band />
      <ReturnsSection />
    </>
  );
});

export function ProductSections({ product, refetch }: ProductSectionsProps) {
  const { offer } = product;

  return (
    <>
      <PictureCarousel title={offer.title} images={product.images} />
      <Section gap={16}>
        <ProductHeading product={product} />
        {product.airing && <AiringNotice airing={product.airing} refetch={refetch} />}
        <PriceBlock offer={offer} />
        {product.liveMoment && <LiveMomentLink moment={product.liveMoment} />}
        <DeliveryTerms offer={offer} />
        {offer.coupons.map((coupon) => (
          <ClaimTicket key={coupon.id} coupon={coupon} onClaimed={refetch} />
        ))}
      </Section>
      <Deferred>
        <LowerSections product={product} />
      </Deferred>
    </>
  );
}
