import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Pressable } from '../../ui/pressable';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/tokens';
import { getPhotoPath } from './photo-path';
import { usePhotoStrings } from './strings';
import type { PhotoDraft } from './use-photo-draft';

const TILE_SIZE = 104;

interface PendingPhotoProps {
  uri: string;
  number: number;
  progress: number | undefined;
  onResend: () => unknown;
}

function PendingPhoto({ uri, number, progress, onResend }: PendingPhotoProps) {
  const t = usePhotoStrings();
  return (
    <>
      <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      {progress === undefined ? (
        <Pressable flex justify="flex-end" padding={8} background="scrim" onPress={onResend}>
          <Text variant="small" color="onScrim" maxFontSizeMultiplier={1.2}>
            {t('notSent')}
          </Text>
          <Text variant="caption" bold underline color="onScrim" maxFontSizeMultiplier={1.2}>
            {t('resend')}
          </Text>
        </Pressable>
      ) : (
        <Stack flex justify="flex-end" padding={8} background="scrim">
          <ProgressBar label={t('uploading', { number })} value={progress} />
        </Stack>
      )}
    </>
  );
}

/** A draft's thumbnails, with progress, resend and remove. */
export function DraftPhotos({ draft }: { draft: PhotoDraft }) {
  const t = usePhotoStrings();
  if (draft.photos.length === 0) return null;

  return (
    <Row wrap gap={8}>
      {draft.photos.map((photo, index) => (
        <Stack key={photo.uri ?? photo.id} radius="medium" background="surface" style={styles.tile}>
          {photo.id === undefined ? (
            <PendingPhoto
              uri={photo.uri}
              number={index + 1}
              progress={photo.progress}
              onResend={() => draft.resend(photo.uri)}
            />
          ) : (
            <Picture
              isPrivate
              path={getPhotoPath(photo.id)}
              width={TILE_SIZE}
              label={t('photo', { number: index + 1 })}
            />
          )}
          <Pressable
            aria-label={t('remove', { number: index + 1 })}
            align="flex-end"
            padding={4}
            style={styles.removeButton}
            onPress={() => draft.remove(index)}
          >
            <Stack padding={4} radius="full" background="scrim">
              <Icon icon={X} size={16} color="onScrim" />
            </Stack>
          </Pressable>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE, overflow: 'hidden' },
  removeButton: { position: 'absolute', top: 0, right: 0, width: TOUCH_TARGET, height: TOUCH_TARGET },
});
