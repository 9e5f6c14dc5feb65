import Share2 from 'lucide-react-native/icons/share-2';
import { resolveServerUrl } from '../../../platform/api';
import { copyText } from '../../../platform/clipboard';
import { getDeviceServices } from '../../../platform/device';
import { IconButton } from '../../../ui/icon-button';
import { showToast } from '../../../ui/toast';
import type { ProductOffer } from '../../offers/queries';
import { useProductStrings } from './strings';

export function ShareButton({ offer }: { offer: ProductOffer }) {
  const t = useProductStrings();

  async function shareProduct() {
    const url = resolveServerUrl(`/products/${offer.id}`);
    const hasShareSheet = await getDeviceServices().system.shareLink({ message: offer.title, url });
    if (hasShareSheet) return;
    const isCopied = await copyText(url);
    showToast(t(isCopied ? 'linkCopied' : 'linkNotCopied'), { isError: !isCopied });
  }

  return <IconButton icon={Share2} size={22} label={t('share')} onPress={shareProduct} />;
}
