import { MAX_PRODUCT_PICTURES, uploadedPictureSchema } from '@mall/core/contract/catalog-staff';
import { useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { uploadForm } from '../../../platform/api/upload-form';
import { Button } from '../../../ui/button';
import type { FieldBinding } from '../../../ui/form/use-form';
import { Row, Stack } from '../../../ui/layout';
import { Picture } from '../../../ui/picture';
import { showErrorToast } from '../../../ui/toast';
import { ItemControls } from '../../console/form/item-controls';
import { createPhotoForm } from '../../photos/create-photo-form';
import { PhotoSourceSheet } from '../../photos/photo-source-sheet';
import { useCatalogEditorStrings } from './strings';

const THUMBNAIL_WIDTH = 104;

/** Returns the paths of the pictures that were stored, and reports each one that was not. */
async function uploadPictures(uris: string[]): Promise<string[]> {
  const paths = [];
  for (const uri of uris) {
    try {
      const response = await uploadForm('/api/staff/pictures', await createPhotoForm(uri), () => undefined);
      paths.push(uploadedPictureSchema.parse(response).path);
    } catch (error) {
      showErrorToast(error);
    }
  }
  return paths;
}

interface UploadButtonProps {
  label: string;
  maxCount: number;
  onUploaded: (paths: string[]) => void;
}

function UploadButton({ label, maxCount, onUploaded }: UploadButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const upload = useMutation({ mutationFn: uploadPictures, onSuccess: (paths) => onUploaded(paths) });
  return (
    <>
      <Button
        variant="outline"
        size="small"
        icon={ImagePlus}
        label={label}
        disabled={maxCount === 0}
        loading={upload.isPending}
        requiresNetwork
        onPress={() => setIsSheetOpen(true)}
      />
      <PhotoSourceSheet
        visible={isSheetOpen}
        maxCount={maxCount}
        onPick={(uris) => upload.mutate(uris.slice(0, maxCount))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function PictureInput({ value, onChange }: FieldBinding<string | null>) {
  const t = useCatalogEditorStrings();
  return (
    <Row wrap gap={12}>
      {value !== null && <Picture path={value} width={THUMBNAIL_WIDTH} />}
      <UploadButton
        label={t(value === null ? 'pictures.add' : 'pictures.replace')}
        maxCount={1}
        onUploaded={([path]) => onChange(path ?? value)}
      />
    </Row>
  );
}

export function PicturesInput({ value: paths, onChange }: FieldBinding<string[]>) {
  const t = useCatalogEditorStrings();
  return (
    <Stack gap={4} align="flex-start">
      <Row wrap gap={8} style={{ width: '100%' }}>
        {paths.map((path, index) => {
          const label = t('pictures.numbered', { number: index + 1 });
          return (
            <Stack key={path} align="center">
              <Picture path={path} width={THUMBNAIL_WIDTH} label={label} />
              <ItemControls isHorizontal label={label} items={paths} index={index} onChange={onChange} />
            </Stack>
          );
        })}
      </Row>
      <UploadButton
        label={t('pictures.add')}
        maxCount={MAX_PRODUCT_PICTURES - paths.length}
        onUploaded={(newPaths) => onChange([...paths, ...newPaths])}
      />
    </Stack>
  );
}
