import { jest } from '@jest/globals';
import { randomUUID } from 'node:crypto';

const { SharedObject } = globalThis.expo;

const RECORDING_SECONDS = 12;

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

/** Stays at the end until a seek, and then plays on unless it was paused, as on Android. */
class AudioPlayer extends SharedObject {
  id = randomUUID();
  playWhenReady = false;
  currentTime = 0;
  constructor() {
    super();
    nativeAudio.players.push(this);
  }
  get currentStatus() {
    const playing = this.playWhenReady && this.currentTime < RECORDING_SECONDS;
    return { playing, currentTime: this.currentTime, duration: RECORDING_SECONDS };
  }
  updateState(changes, didJustFinish = false) {
    Object.assign(this, changes);
    this.emit('playbackStatusUpdate', { ...this.currentStatus, didJustFinish });
  }
  play() {
    this.updateState({ playWhenReady: true });
  }
  pause() {
    this.updateState({ playWhenReady: false });
  }
  async seekTo(currentTime) {
    this.updateState({ currentTime });
  }
  finishPlayback() {
    this.updateState({ currentTime: RECORDING_SECONDS }, true);
  }
  release() {
    nativeAudio.players = nativeAudio.players.filter((player) => player !== this);
  }
}

export const nativeAudio = {
  AudioRecorder,
  AudioPlayer,
  players: [],
  setAudioModeAsync: jest.fn(async () => undefined),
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
