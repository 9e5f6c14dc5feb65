import {
  AppendOnlyStreamTarget,
  Conversion,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  ReadableStreamSource,
} from 'mediabunny';

export const PLAYLIST_FILE_NAME = 'index.m3u8';
export const HLS_FILE_NAME_PATTERN = /^(index\.m3u8|\d{1,6}-(init\.mp4|\d{1,6}\.m4s))$/;

const MIN_SEGMENT_SECONDS = 4;

type WriteFile = (fileName: string, data: Buffer) => Promise<void>;

interface VideoPart {
  durationSeconds: number;
  /** Resolves to fragmented MP4. */
  open: () => Promise<ReadableStream<Uint8Array>>;
}

/** Cuts `part` at key frames without re-encoding it. It streams, so memory does not grow with the duration. */
async function writeSegments(part: VideoPart, partIndex: number, writeFile: WriteFile) {
  const startTimes: number[] = [];
  const boxes: Buffer[] = [];
  const unwrittenFiles: { fileName: string; data: Buffer }[] = [];
  const initFileName = `${partIndex}-init.mp4`;
  const getSegmentFileName = (index: number) => `${partIndex}-${index}.m4s`;

  function finishFile(fileName: string, lastBox: Uint8Array) {
    unwrittenFiles.push({ fileName, data: Buffer.concat([...boxes.splice(0), lastBox]) });
  }

  async function flushFiles() {
    for (const { fileName, data } of unwrittenFiles.splice(0)) await writeFile(fileName, data);
  }

  const format = new Mp4OutputFormat({
    fastStart: 'fragmented',
    minimumFragmentDuration: MIN_SEGMENT_SECONDS,
    onFtyp: (box) => boxes.push(Buffer.from(box)),
    onMoov(box) {
      finishFile(initFileName, box);
    },
    onMoof(box, _position, startSeconds) {
      boxes.push(Buffer.from(box));
      startTimes.push(startSeconds);
    },
    onMdat(box) {
      finishFile(getSegmentFileName(startTimes.length - 1), box);
    },
  });
  const conversion = await Conversion.init({
    input: new Input({ source: new ReadableStreamSource(await part.open()), formats: [MP4] }),
    // The box callbacks cannot wait, so the target applies the backpressure of the file writes.
    output: new Output({
      format,
      target: new AppendOnlyStreamTarget(new WritableStream({ write: flushFiles })),
    }),
  });
  const [discarded] = conversion.discardedTracks;
  if (discarded) throw new Error(`Cannot copy the ${discarded.track.type} track: ${discarded.reason}`);
  await conversion.execute();
  await flushFiles();

  const segments = startTimes.map((startSeconds, index) => ({
    fileName: getSegmentFileName(index),
    seconds: (startTimes[index + 1] ?? part.durationSeconds) - startSeconds,
  }));
  return { initFileName, segments: segments.filter(({ seconds }) => seconds > 0) };
}

/** Writes `parts` as one seekable HLS video that plays them back to back. The playlist is written last. */
export async function writeHls(parts: VideoPart[], writeFile: WriteFile): Promise<void> {
  const lines: string[] = [];
  let targetSeconds = MIN_SEGMENT_SECONDS;
  for (const [partIndex, part] of parts.entries()) {
    const { initFileName, segments } = await writeSegments(part, partIndex, writeFile);
    if (partIndex > 0) lines.push('#EXT-X-DISCONTINUITY');
    lines.push(`#EXT-X-MAP:URI="${initFileName}"`);
    for (const { fileName, seconds } of segments) {
      lines.push(`#EXTINF:${seconds.toFixed(3)},`, fileName);
      targetSeconds = Math.max(targetSeconds, Math.ceil(seconds));
    }
  }
  const header = [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    '#EXT-X-PLAYLIST-TYPE:VOD',
    `#EXT-X-TARGETDURATION:${targetSeconds}`,
  ];
  await writeFile(PLAYLIST_FILE_NAME, Buffer.from([...header, ...lines, '#EXT-X-ENDLIST', ''].join('\n')));
}
