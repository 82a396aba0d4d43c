import type { Unsubscribe } from './device';

export type RecorderStatus = {
  /** False once the system has paused the recorder, as it does for a phone call. */
  isRecording: boolean;
  durationMs: number;
  /** The input level in dBFS: 0 is full scale. Undefined while nothing is recorded. */
  decibels: number | undefined;
};

/** Makes one recording. */
export interface VoiceRecorder {
  start(): Promise<void>;
  getStatus(): RecorderStatus;
  /** Resolves with the URI of a temporary file. */
  stop(): Promise<string>;
  /** Calls `listener` when the app enters the background, where it cannot record. */
  subscribeToBackground(listener: () => void): Unsubscribe;
}

export interface Microphone {
  /** Shows the system prompt if the user has not decided yet. Resolves with true if granted. */
  requestPermission(): Promise<boolean>;
  /** A React hook, because expo-audio ties a recorder's lifetime to a component. */
  useRecorder(): VoiceRecorder;
}

export type RecordingPlayer = {
  isPlaying: boolean;
  positionSeconds: number;
  /** 0 until the file has loaded. */
  durationSeconds: number;
  play: () => Promise<void>;
  pause: () => void;
};

export interface AudioOutput {
  /** A React hook. Playback stops when its component unmounts, and rewinds at the end. */
  usePlayer(uri: string): RecordingPlayer;
}

export type PickImageResult =
  { status: 'picked'; temporaryUri: string } | { status: 'cancelled' | 'permissionDenied' };

export interface ImageLibrary {
  pickImage(): Promise<PickImageResult>;
  /**
   * Resolves with the URI of a temporary JPEG copy, downscaled and without metadata. Rejects if
   * `uri` cannot be decoded.
   */
  convertToJpeg(uri: string): Promise<string>;
}

/** The directory that holds the files of capture jobs. It survives restarts and app updates. */
export interface CaptureFileStore {
  /** Moves a temporary file into the store. */
  storeFile(temporaryUri: string, fileName: string): Promise<void>;
  /** The URI is valid for the current launch only. */
  getFileUri(fileName: string): Promise<string>;
  readBase64(fileName: string): Promise<string>;
  listFileNames(): Promise<string[]>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
}

export interface CaptureServices {
  microphone: Microphone;
  audioOutput: AudioOutput;
  imageLibrary: ImageLibrary;
  captureFiles: CaptureFileStore;
}
