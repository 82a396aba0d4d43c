const OUTPUT_WIDTH = 1000;
const MAX_OUTPUT_HEIGHT = 10_000;
const OUTPUT_DPI = 300;
// Several times the width of a stroke, so that the median of a window is its background.
const WINDOW_SIZE = 45;
// The range of grey levels that JPEG noise gives to one flat colour.
const NOISE_TOLERANCE = 12;
const MIN_EDGE_CONTRAST = 32;
const MIN_PADDING_WIDTH = 8;
const CONTRAST_GAIN = 2;
const WHITE = 255;

type FlatRun = { start: number; end: number; level: number };

/** Runs of one colour that are too long for a stroke, or that the median found to be background. */
function findBackgroundRuns(sourceRow: Buffer, medianRow: Buffer): FlatRun[] {
  const runs: FlatRun[] = [];
  let start = 0;
  for (let end = 1; end <= sourceRow.length; end += 1) {
    const levelChange = Math.abs((sourceRow[end] ?? Infinity) - sourceRow.readUInt8(start));
    if (levelChange <= NOISE_TOLERANCE) continue;

    const middle = Math.floor((start + end) / 2);
    const sourceLevel = sourceRow.readUInt8(middle);
    const medianLevel = medianRow.readUInt8(middle);
    const matchesMedian = Math.abs(sourceLevel - medianLevel) <= NOISE_TOLERANCE;
    if (end - start >= (matchesMedian ? MIN_PADDING_WIDTH : WINDOW_SIZE)) {
      // The median has no JPEG noise, which would make a letter look like an edge between colours.
      runs.push({ start, end, level: matchesMedian ? medianLevel : sourceLevel });
    }
    start = end;
  }
  return runs;
}

/** The median misjudges the rounded corners of a bubble, which would be read as brackets. */
function eraseBubbleEdges(outputRow: Uint8Array, backgroundRuns: readonly FlatRun[]): void {
  let previousRun: FlatRun | undefined;
  for (const run of backgroundRuns) {
    outputRow.fill(WHITE, run.start, run.end);
    if (
      previousRun &&
      run.start - previousRun.end < WINDOW_SIZE &&
      Math.abs(run.level - previousRun.level) >= MIN_EDGE_CONTRAST
    ) {
      outputRow.fill(WHITE, previousRun.end, run.start);
    }
    previousRun = run;
  }
}

/**
 * Redraws the image as a PNG of its difference from the local background: dark text on white.
 * Tesseract picks one threshold for a whole image, and otherwise loses text in coloured bubbles.
 */
export async function removeBackgrounds(jpeg: Buffer): Promise<Buffer> {
  // The Functions emulator starts a process per concurrent call, and few calls need this library.
  const { default: sharp } = await import('sharp');
  const { data: source, info } = await sharp(jpeg)
    .resize(OUTPUT_WIDTH, MAX_OUTPUT_HEIGHT, { fit: 'inside' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: 1 } as const;
  const background = await sharp(source, { raw }).median(WINDOW_SIZE).greyscale().raw().toBuffer();

  const output = source.map((level, index) =>
    Math.max(0, WHITE - CONTRAST_GAIN * Math.abs(level - background.readUInt8(index))),
  );
  for (let start = 0; start < source.length; start += raw.width) {
    const end = start + raw.width;
    const runs = findBackgroundRuns(source.subarray(start, end), background.subarray(start, end));
    eraseBubbleEdges(output.subarray(start, end), runs);
  }
  return sharp(output, { raw }).withDensity(OUTPUT_DPI).png().toBuffer();
}
