import sharp from 'sharp';

const WIDTH = 780;
const MARGIN = 32;
const PADDING = 24;
const BUBBLE_WIDTH = 640;
const FONT_SIZE = 30;
const LINE_HEIGHT = 42;

type BlockColors = { fill: string; text: string };

/** A block alternates between `incoming` on the left and `outgoing` on the right. */
const THEMES = {
  note: {
    background: '#fffdf5',
    incoming: { fill: '#fffdf5', text: '#222222' },
    outgoing: { fill: '#fffdf5', text: '#222222' },
  },
  lightChat: {
    background: '#ffffff',
    incoming: { fill: '#e9e9eb', text: '#000000' },
    outgoing: { fill: '#34c759', text: '#ffffff' },
  },
  darkChat: {
    background: '#000000',
    incoming: { fill: '#26252a', text: '#ffffff' },
    outgoing: { fill: '#0a84ff', text: '#ffffff' },
  },
} satisfies Record<string, { background: string; incoming: BlockColors; outgoing: BlockColors }>;

export type ScreenshotTheme = keyof typeof THEMES;

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** Draws a phone-sized JPEG. A block breaks only at its own newlines; about 36 characters fit. */
export function renderScreenshot(
  themeName: ScreenshotTheme,
  blocks: readonly string[],
): Promise<Buffer> {
  const theme = THEMES[themeName];
  const elements: string[] = [];
  let top = MARGIN;
  for (const [blockIndex, block] of blocks.entries()) {
    const isIncoming = blockIndex % 2 === 0;
    const colors = isIncoming ? theme.incoming : theme.outgoing;
    const left = isIncoming ? MARGIN : WIDTH - MARGIN - BUBBLE_WIDTH;
    const lines = block.split('\n');
    const height = lines.length * LINE_HEIGHT + 2 * PADDING;
    elements.push(
      `<rect x="${left}" y="${top}" width="${BUBBLE_WIDTH}" height="${height}" rx="32" fill="${colors.fill}"/>`,
    );
    for (const [lineIndex, line] of lines.entries()) {
      const baseline = top + PADDING + FONT_SIZE + lineIndex * LINE_HEIGHT;
      elements.push(
        `<text x="${left + PADDING}" y="${baseline}" fill="${colors.text}">${escapeXml(line)}</text>`,
      );
    }
    top += height + MARGIN;
  }

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${top}" font-family="sans-serif" font-size="${FONT_SIZE}">${elements.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: theme.background }).jpeg().toBuffer();
}
