import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { getDeviceServices, usePermission } from '../../platform/device';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';
import { useSettingsAction } from '../permissions/use-settings-action';
import { usePhotoStrings } from './strings';

type PhotoSource = 'camera' | 'photoLibrary';

async function pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]> {
  const { camera, photoLibrary } = getDeviceServices();
  if (source === 'photoLibrary') return photoLibrary.pickPhotos(maxCount);
  const uri = await camera.takePhoto();
  return uri ? [uri] : [];
}

export function AccessOffNotice({ source }: { source: PhotoSource | 'all' }) {
  const t = usePhotoStrings();
  const action = useSettingsAction();
  return <Notice message={t(`denied.${source}`)} action={action} />;
}

interface PickProps {
  maxCount: number;
  /** Receives the local URIs of resized JPEG files. */
  onPick: (uris: string[]) => void;
  onClose: () => void;
}

function SourceRow({ source, maxCount, onPick, onClose }: PickProps & { source: PhotoSource }) {
  const t = usePhotoStrings();
  const permission = usePermission(source);

  // The sheet closes last: iOS would dismiss the system picker together with the modal that presents it.
  async function openPicker() {
    if ((await permission.request()) !== 'granted') return;
    try {
      onPick(await pickPhotos(source, maxCount));
    } catch {
      showToast(t('unreadable'), { isError: true });
    }
    onClose();
  }

  if (permission.state === 'unavailable') return null;
  if (permission.state === 'denied') return <AccessOffNotice source={source} />;
  return <ListRow icon={source === 'camera' ? Camera : Images} title={t(source)} onPress={openPicker} />;
}

/** Offers the camera and the library. A source whose permission is denied says so instead. */
export function PhotoSourceSheet({ visible, ...pickProps }: PickProps & { visible: boolean }) {
  const t = usePhotoStrings();
  return (
    <Sheet visible={visible} title={t('add')} onClose={pickProps.onClose}>
      <SourceRow source="camera" {...pickProps} />
      <SourceRow source="photoLibrary" {...pickProps} />
    </Sheet>
  );
}
