import { ScrollView, StyleSheet } from 'react-native';
import { openTab } from '../../../platform/navigation';
import { Button } from '../../../ui/button';
import { DarkTheme } from '../../../ui/dark-theme';
import { useFormat } from '../../../ui/format';
import { Picture } from '../../../ui/picture';
import { Text } from '../../../ui/text';
import { GUTTER } from '../../../ui/tokens';
import { AlarmButton } from '../alarm-button';
import type { LiveState } from '../queries';
import { useLiveStrings } from '../strings';

/** Takes the place of the picture before a stream starts, and after it when there is no replay. */
export function OfflineMessage({ state, image }: { state: LiveState; image: string | null | undefined }) {
  const t = useLiveStrings();
  const format = useFormat();
  const start = { day: format.relativeDay(state.startsAt), time: format.time24(state.startsAt) };
  const isScheduled = state.status === 'scheduled';
  return (
    <DarkTheme>
      <ScrollView contentContainerStyle={styles.content}>
        <Picture path={image} width={200} aspectRatio={4 / 5} radius="large" />
        <Text variant="title" align="center">
          {isScheduled ? t('startsAt', start) : t('ended')}
        </Text>
        {isScheduled ? (
          <AlarmButton stream={state} />
        ) : (
          <>
            <Text color="textMuted" align="center">
              {t(state.isReplayPending ? 'replayPending' : 'noReplay')}
            </Text>
            <Button
              size="small"
              variant="secondary"
              label={t('otherStreams')}
              onPress={() => openTab('Live')}
            />
          </>
        )}
      </ScrollView>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: GUTTER },
});
