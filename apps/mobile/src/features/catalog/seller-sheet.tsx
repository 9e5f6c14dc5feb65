import { QueryView } from '../../ui/query-view';
import { Sheet } from '../../ui/sheet';
import { useSeller } from './queries';
import { SellerDetails } from './seller-details';
import { useSellerStrings } from './seller-strings';

export function SellerSheet({ sellerId, onClose }: { sellerId: string; onClose: () => void }) {
  const t = useSellerStrings();
  const sellerQuery = useSeller(sellerId);
  return (
    <Sheet visible title={t('title')} onClose={onClose}>
      <QueryView query={sellerQuery}>{(seller) => <SellerDetails seller={seller} />}</QueryView>
    </Sheet>
  );
}
