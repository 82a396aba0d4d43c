import { expect, test } from 'vitest';
import { getUploadImageSize } from './imageSize';

test.each([
  ['a small image is not enlarged', [640, 480], [640, 480]],
  ['a phone screenshot stays near its size', [1170, 2532], [1075, 2326]],
  ['a camera photo shrinks to 2.5 megapixels', [4032, 3024], [1826, 1369]],
  ['a scrolling screenshot keeps a legible width', [1080, 10_000], [720, 6667]],
])('%s', (_name, [width, height], [expectedWidth, expectedHeight]) => {
  expect(getUploadImageSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
