import { CallError } from '@dayfern/core/ports/callable';
import type { CompanionErrorCode } from '@dayfern/core/ports/companion';
import type { Recording } from '@dayfern/functions/src/companion/assistant';
import { execa } from 'execa';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findExecutable } from '../scripts/prerequisites';

const DECODER_COMMAND = 'ffmpeg';
const RECOGNIZER_COMMAND = 'pocketsphinx_continuous';

/** Null when both speech programs are on PATH. */
export function describeMissingSpeechPrograms(): string | null {
  const commands = [DECODER_COMMAND, RECOGNIZER_COMMAND].filter((name) => !findExecutable(name));
  if (commands.length === 0) return null;
  return `Recordings fail because PATH has no ${commands.join(' or ')}. Install ffmpeg, pocketsphinx and pocketsphinx-en-us, or set MODEL_URL.`;
}

/** The acoustic model accepts only 16 kHz mono, and the recognizer only a minimal WAV header. */
async function convertToWav(
  inputPath: string,
  wavPath: string,
  signal: AbortSignal,
): Promise<void> {
  const outputOptions = ['-ac', '1', '-ar', '16000', '-map_metadata', '-1', '-bitexact'];
  await execa(DECODER_COMMAND, ['-nostdin', '-i', inputPath, ...outputOptions, wavPath], {
    cancelSignal: signal,
  }).catch(() => {
    throw new CallError<CompanionErrorCode>('unreadableMedia', 'ffmpeg cannot decode the audio');
  });
}

async function recognizeWav(wavPath: string, signal: AbortSignal): Promise<string> {
  const { stdout } = await execa(RECOGNIZER_COMMAND, ['-infile', wavPath], {
    cancelSignal: signal,
  }).catch(() => {
    throw new CallError<CompanionErrorCode>(
      'modelFailed',
      `${RECOGNIZER_COMMAND} failed; check that pocketsphinx-en-us is installed`,
    );
  });
  return stdout;
}

/** One line of lower-case English for each utterance. */
export async function recognizeSpeech(recording: Recording, signal: AbortSignal): Promise<string> {
  const missingPrograms = describeMissingSpeechPrograms();
  if (missingPrograms) throw new CallError<CompanionErrorCode>('modelFailed', missingPrograms);

  // ffmpeg has to seek in an MPEG-4 file, so it cannot read the recording from a pipe.
  const directory = await mkdtemp(path.join(tmpdir(), 'dayfern-speech-'));
  try {
    const inputPath = path.join(directory, recording.fileName);
    const wavPath = path.join(directory, 'decoded.wav');
    await writeFile(inputPath, recording.bytes);
    await convertToWav(inputPath, wavPath, signal);
    return await recognizeWav(wavPath, signal);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
