import { DARK_COLORS, LIGHT_COLORS } from '@dayfern/mobile/src/ui/palette';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from '../scripts/paths';
import { CANVAS_SIZE, drawFernSvg, type FernStyle } from './fernSvg';

const ICONS: Record<string, FernStyle & { size?: number }> = {
  icon: { color: LIGHT_COLORS.canvas, backgroundColor: LIGHT_COLORS.band, scale: 1 },
  'icon-dark': { color: DARK_COLORS.accent, scale: 1 },
  'icon-tinted': { color: 'white', backgroundColor: 'black', scale: 1 },
  // Android masks an adaptive icon to a central circle of 61% of its width.
  'adaptive-foreground': { color: LIGHT_COLORS.canvas, scale: 0.66 },
  'adaptive-monochrome': { color: 'white', scale: 0.66 },
  notification: { color: 'white', scale: 1.25, size: 96 },
  splash: { color: LIGHT_COLORS.canvas, scale: 1.1 },
};

for (const [name, { size = CANVAS_SIZE, ...style }] of Object.entries(ICONS)) {
  await sharp(Buffer.from(drawFernSvg(style)))
    .resize(size)
    // The App Store refuses an icon that has an alpha channel.
    .flatten(style.backgroundColor !== undefined)
    .png({ compressionLevel: 9 })
    .toFile(path.join(ROOT_DIRECTORY, 'mobile/assets', `${name}.png`));
}
