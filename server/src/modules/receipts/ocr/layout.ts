import type { Region } from 'sharp';
import type { Bitmap } from './bitmap';
import type { Glyph } from './glyphs';
import { getQuantile } from './quantile';

/** `skewDegrees` is the clockwise angle of the lines of text. */
export type Layout = { region: Region; glyphHeight: number; skewDegrees: number };

const maxSkewDegrees = 30;
const skewStepDegrees = 0.25;

/** Projects the glyphs onto rows at an angle. The score is highest when the rows follow the lines of text. */
function scoreAlignment(glyphs: Glyph[], degrees: number, rowHeight: number): number {
  const radians = (degrees * Math.PI) / 180;
  const countByRow = new Map<number, number>();
  for (const { x, y } of glyphs) {
    const row = Math.round((y * Math.cos(radians) - x * Math.sin(radians)) / rowHeight);
    // Counting each glyph in three rows smooths the score.
    for (const index of [row - 1, row, row + 1]) countByRow.set(index, (countByRow.get(index) ?? 0) + 1);
  }
  return [...countByRow.values()].reduce((score, count) => score + count ** 2, 0);
}

function findSkewDegrees(glyphs: Glyph[], glyphHeight: number, baseDegrees: number): number {
  let best = { degrees: baseDegrees, score: 0 };
  for (let offset = -maxSkewDegrees; offset <= maxSkewDegrees; offset += skewStepDegrees) {
    const degrees = baseDegrees + offset;
    const score = scoreAlignment(glyphs, degrees, glyphHeight / 8);
    if (score > best.score) best = { degrees, score };
  }
  return best.degrees;
}

function findTextRegion(glyphs: Glyph[], bitmap: Bitmap, margin: number): Region {
  const left = Math.max(0, Math.floor(Math.min(...glyphs.map(({ x, width }) => x - width)) - margin));
  const top = Math.max(0, Math.floor(Math.min(...glyphs.map(({ y, height }) => y - height)) - margin));
  const right = Math.min(
    bitmap.width,
    Math.ceil(Math.max(...glyphs.map(({ x, width }) => x + width)) + margin),
  );
  const bottom = Math.min(
    bitmap.height,
    Math.ceil(Math.max(...glyphs.map(({ y, height }) => y + height)) + margin),
  );
  return { left, top, width: right - left, height: bottom - top };
}

export function measureLayout(glyphs: Glyph[], bitmap: Bitmap): Layout {
  // Latin characters are taller than they are wide.
  const isSideways =
    getQuantile(
      glyphs.map(({ width, height }) => width / height),
      0.3,
    ) > 1;
  const glyphHeight = getQuantile(
    glyphs.map(({ width, height }) => (isSideways ? width : height)),
    0.7,
  );
  return {
    region: findTextRegion(glyphs, bitmap, glyphHeight),
    glyphHeight,
    skewDegrees: findSkewDegrees(glyphs, glyphHeight, isSideways ? 90 : 0),
  };
}
