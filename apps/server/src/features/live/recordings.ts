import { idParamsSchema } from '@mall/core/contract/fields';
import type { Context } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { defineJob } from '../../platform/jobs/define-job.ts';
import type { MediaKey } from '../../platform/media/media-store.ts';
import { saveChapters } from './chapters.ts';
import { announceStreamChange } from './stream-changes.ts';
import { selectStreams } from './stream-queries.ts';
import { writeHls } from './write-hls.ts';

/** A shorter span is a connection that failed at once, and may hold no frame. */
const MIN_SPAN_SECONDS = 1;

export function getRecordingDirectory(streamId: string): MediaKey {
  return `live-recordings/${streamId}`;
}

/** Returns the spans that the copy holds. */
async function copyRecording({ media, mediaServer }: Context, id: string) {
  if (!mediaServer) return [];
  // Staff may have ended the stream while its host was still publishing.
  await mediaServer.disconnectPublisher(id);
  const spans = (await mediaServer.listRecordingSpans(id)).filter(
    (span) => span.durationSeconds >= MIN_SPAN_SECONDS,
  );
  if (spans.length === 0) return [];
  await writeHls(
    spans.map((span) => ({ ...span, open: () => mediaServer.readRecording(id, span) })),
    (fileName, data) => media.write(`${getRecordingDirectory(id)}/${fileName}`, data),
  );
  return spans;
}

/** Copies an ended stream's recording into the media store, so that viewers never reach MediaMTX's playback server. */
export const saveRecordingJob = defineJob({
  name: 'save-live-recording',
  schema: idParamsSchema,
  async run(context, { id }) {
    const stream = await selectStreams(context).where('id', '=', id).executeTakeFirst();
    if (stream?.recordingStatus !== 'pending') return;
    const spans = await copyRecording(context, id);
    await runTransaction(context, async (tx) => {
      const recordingStatus = spans.length > 0 ? 'saved' : 'none';
      await tx.db.updateTable('liveStreams').set({ recordingStatus }).where('id', '=', id).execute();
      if (spans.length > 0) await saveChapters(tx, id, spans);
      announceStreamChange(tx, id);
    });
  },
});
