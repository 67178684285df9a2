import { type Bitmap, findInkThreshold } from './bitmap';

/** A bounding box, by its center. */
export type Glyph = { x: number; y: number; width: number; height: number };

const minGlyphPixels = 7;
// Bounds the quadratic search for neighbors on a noisy image.
const maxGlyphCount = 6000;

/** Returns the bounding box of the ink connected to `startIndex`, and clears that ink from `mask`. */
function extractComponent(mask: Bitmap, startIndex: number): Glyph {
  const { pixels, width, height } = mask;
  const stack = [startIndex];
  let [left, right, top, bottom] = [width, 0, height, 0];
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    if (!pixels[index]) continue;
    pixels[index] = 0;
    const x = index % width;
    const y = (index - x) / width;
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
    if (x > 0) stack.push(index - 1);
    if (x < width - 1) stack.push(index + 1);
    if (y > 0) stack.push(index - width);
    if (y < height - 1) stack.push(index + width);
  }
  return { x: (left + right) / 2, y: (top + bottom) / 2, width: right - left + 1, height: bottom - top + 1 };
}

function getLongSide({ width, height }: Glyph): number {
  return Math.max(width, height);
}

function hasGlyphShape(component: Glyph): boolean {
  const longSide = getLongSide(component);
  return longSide >= minGlyphPixels && longSide <= 5 * Math.min(component.width, component.height);
}

function areNeighbors(first: Glyph, second: Glyph): boolean {
  const size = getLongSide(first);
  return (
    first !== second &&
    Math.abs(first.y - second.y) < 1.5 * size &&
    Math.abs(first.x - second.x) < 1.5 * size &&
    Math.abs(getLongSide(second) - size) < 0.35 * size
  );
}

/** Returns the connected components that look like characters: compact, and beside another of their size. */
export function findGlyphs(bitmap: Bitmap): Glyph[] {
  const threshold = findInkThreshold(bitmap);
  const mask = { ...bitmap, pixels: bitmap.pixels.map((level) => (level <= threshold ? 1 : 0)) };
  const components: Glyph[] = [];
  for (let index = mask.pixels.indexOf(1); index >= 0; index = mask.pixels.indexOf(1, index)) {
    const component = extractComponent(mask, index);
    if (hasGlyphShape(component)) components.push(component);
  }
  const candidates = components
    .sort((first, second) => getLongSide(second) - getLongSide(first))
    .slice(0, maxGlyphCount);
  return candidates.filter((glyph) => candidates.some((other) => areNeighbors(glyph, other)));
}
