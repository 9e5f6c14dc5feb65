import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import { useState } from 'react';
import { useAppNavigation } from '../../../platform/navigation';
import { usePlayback, Video } from '../../../platform/video';
import { Row, Stack } from '../../../ui/layout';
import { BufferingIndicator, MuteButton, OverlayButton, PlayButton } from '../../../ui/video/controls';
import { SeekBar } from '../../../ui/video/seek-bar';
import type { LiveDetail } from '../queries';
import { useLiveStrings } from '../strings';
import { ChapterStrip } from './chapter-strip';
import { ChatInput } from './chat-input';
import { ChatList } from './chat-list';
import { CouponDrop } from './coupon-drop';
import { HeartButton } from './heart-button';
import { useMiniPlayerHandover } from './mini-player-store';
import { OfflineMessage } from './offline-message';
import { PlayerFrame } from './player-frame';
import { PlayerHeader } from './player-header';
import { ProductStrip } from './product-strip';

function useIsUnderCheckout(): boolean {
  const { key } = useRoute();
  return useNavigationState(
    ({ routes }) => routes.at(-1)?.name === 'CheckoutSheet' && routes.at(-2)?.key === key,
  );
}

export function Player({
  detail: { state, products },
  startSeconds,
}: {
  detail: LiveDetail;
  startSeconds?: number;
}) {
  const t = useLiveStrings();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isUnderCheckout = useIsUnderCheckout();
  const [isCropped, setIsCropped] = useState(true);
  const isLive = state.status === 'live';
  const hasVideo = state.videoUrl !== null;
  const isReplay = hasVideo && !isLive;
  const source = { url: state.videoUrl ?? '', isLive };
  // Unloading the video while the host is away makes it resume at the live edge as soon as the host is back.
  const isVisible = (isFocused || isUnderCheckout) && hasVideo && !state.isReconnecting;
  const playback = usePlayback({ ...source, isVisible, startSeconds });
  const startMiniPlayer = useMiniPlayerHandover(playback);
  const chapters = isReplay ? state.chapters : [];
  const chapter = chapters.findLast((candidate) => candidate.startSeconds <= playback.positionSeconds);

  function openProduct(productId: string) {
    if (hasVideo && !playback.isPaused) startMiniPlayer(state.id, source.url);
    navigation.push('Product', { productId, liveStreamId: state.id });
  }

  return (
    <PlayerFrame
      title={state.title}
      isCompact={hasVideo && isUnderCheckout}
      video={
        hasVideo && (
          <>
            <Video playback={playback} fit={isCropped && !isUnderCheckout ? 'cover' : 'contain'} />
            <BufferingIndicator
              playback={{ ...playback, isReconnecting: playback.isReconnecting || state.isReconnecting }}
            />
          </>
        )
      }
    >
      <PlayerHeader state={state}>
        {hasVideo && (
          <>
            <OverlayButton
              icon={isCropped ? Minimize : Maximize}
              label={t(isCropped ? 'showWholePicture' : 'fillScreen')}
              onPress={() => setIsCropped(!isCropped)}
            />
            {isLive && <PlayButton playback={playback} />}
            <MuteButton playback={playback} />
          </>
        )}
      </PlayerHeader>
      <Stack flex justify="flex-end">
        {!hasVideo && !isLive && <OfflineMessage state={state} image={products[0]?.image} />}
        {isLive && (
          <Row shrink gap={8} paddingX={16} align="stretch" style={{ height: 220 }}>
            <ChatList streamId={state.id} />
            <Stack gap={8} justify="flex-end">
              {state.coupon && <CouponDrop streamId={state.id} coupon={state.coupon} />}
              <HeartButton streamId={state.id} />
            </Stack>
          </Row>
        )}
        {isReplay && (
          <ChapterStrip
            chapters={chapters}
            products={products}
            currentChapter={chapter}
            onSelect={playback.seekTo}
          />
        )}
      </Stack>
      <ProductStrip
        streamId={state.id}
        products={products}
        pinnedProductId={isLive ? state.pinnedProductId : chapter?.productId}
        onOpenProduct={openProduct}
      />
      {isLive && <ChatInput state={state} />}
      {isReplay && (
        <Row gap={4} paddingX={12}>
          <PlayButton playback={playback} />
          <Stack flex>
            <SeekBar playback={playback} />
          </Stack>
        </Row>
      )}
    </PlayerFrame>
  );
}
