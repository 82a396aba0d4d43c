import type { RecordingFormat } from '@dayfern/functions/src/companion/assistant';

const EBML_HEADER_ID = 0x1a45dfa3;
const SEGMENT_ID = 0x18538067;
const CLUSTER_ID = 0x1f43b675;
const CLUSTER_TIMESTAMP_ID = 0xe7;
const SIMPLE_BLOCK_ID = 0xa3;

/** The leading zero bits of an EBML variable-length integer give its length in bytes. */
function readIntegerLength(bytes: Buffer, offset: number): number {
  return Math.clz32(bytes.readUInt8(offset)) - 23;
}

function readElementHeader(
  bytes: Buffer,
  offset: number,
): { id: number; dataOffset: number; dataSize: number } {
  const idLength = readIntegerLength(bytes, offset);
  const sizeOffset = offset + idLength;
  const sizeLength = readIntegerLength(bytes, sizeOffset);
  const dataOffset = sizeOffset + sizeLength;
  const dataSize = bytes
    .subarray(sizeOffset + 1, dataOffset)
    .reduce((size, byte) => size * 256 + byte, bytes.readUInt8(sizeOffset) & (0xff >> sizeLength));
  return { id: bytes.readUIntBE(offset, idLength), dataOffset, dataSize };
}

function readLastBlockTimeMs(bytes: Buffer): number {
  let clusterTimeMs = 0;
  let blockTimeMs = 0;
  let offset = 0;
  while (offset < bytes.length) {
    const { id, dataOffset, dataSize } = readElementHeader(bytes, offset);
    if (id === CLUSTER_TIMESTAMP_ID) clusterTimeMs = bytes.readUIntBE(dataOffset, dataSize);
    // A block starts with a one-byte track number, then its time relative to the cluster.
    if (id === SIMPLE_BLOCK_ID) blockTimeMs = clusterTimeMs + bytes.readInt16BE(dataOffset + 1);
    const containsBlocks = id === SEGMENT_ID || id === CLUSTER_ID;
    offset = containsBlocks ? dataOffset : dataOffset + dataSize;
  }
  return blockTimeMs;
}

/** Chromium's MediaRecorder writes no duration header, so the duration is that of the blocks. */
export function inspectWebmRecording(bytes: Buffer): RecordingFormat | null {
  try {
    if (bytes.readUInt32BE(0) !== EBML_HEADER_ID) return null;
    const durationSeconds = readLastBlockTimeMs(bytes) / 1000;
    return { fileName: 'recording.webm', mimeType: 'audio/webm', durationSeconds };
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
