import { parseBuffer } from 'music-metadata';
import type { RecordingFormat } from '../companion/assistant';

/** Accepts MPEG-4 audio, which is what the app records on both iOS and Android. */
export async function inspectRecording(bytes: Buffer): Promise<RecordingFormat | null> {
  const mimeType = 'audio/mp4';
  const metadata = await parseBuffer(bytes, { mimeType }, { skipCovers: true }).catch(() => null);
  const durationSeconds = metadata?.format.duration;
  if (durationSeconds === undefined || !Number.isFinite(durationSeconds)) return null;
  return { fileName: 'recording.m4a', mimeType, durationSeconds };
}
