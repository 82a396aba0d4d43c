import { jest } from '@jest/globals';
import { randomUUID } from 'node:crypto';

const { SharedObject } = globalThis.expo;

/** Writes into the in-memory file system that expo-file-system provides to Jest. */
function createCacheFile(extension) {
  const { File, Paths } = jest.requireActual('expo-file-system');
  const file = new File(Paths.cache, `${randomUUID()}.${extension}`);
  file.write(extension);
  return file.uri;
}

class AudioRecorder extends SharedObject {
  startedAt = null;
  async prepareToRecordAsync() {
    this.uri = createCacheFile('m4a');
  }
  record() {
    this.startedAt = Date.now();
  }
  getStatus() {
    const isRecording = this.startedAt !== null;
    return {
      isRecording,
      durationMillis: isRecording ? Date.now() - this.startedAt : 0,
      metering: -20,
    };
  }
  async stop() {
    this.startedAt = null;
  }
  release() {}
}

export const nativeAudio = {
  AudioRecorder,
  AudioPlayer: SharedObject,
  setAudioModeAsync: async () => undefined,
};

const renderedImage = {
  width: 390,
  height: 844,
  saveAsync: async () => ({ uri: createCacheFile('jpg') }),
  release() {},
};

export const nativeImageManipulator = {
  manipulate: () => ({ renderAsync: async () => renderedImage, release() {} }),
};
