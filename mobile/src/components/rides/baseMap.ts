import type { MapTile, Town } from '@parvis/core/api/rides';
import { maxLatitude, type Pixel, type Point, projectPoint, tileSize } from '@parvis/core/rules/geo';
import { applyOpacity, type Palette } from '../../theme';
import { type Camera, getMetresPerPixel } from './camera';

const peoplePerSquareMetre = 0.0035;
const minBuiltUpRadiusPixels = 1.5;
const cityPopulation = 100_000;
const labelSpacingPixels = 26;
const characterWidthRatio = 0.56;

export type TownLabel = { town: Town; fontSize: number; fontWeight: '500' | '700' };

export function getMapColors(colors: Palette): Record<'land' | 'builtUp' | 'grid' | 'label', string> {
  return {
    land: applyOpacity(colors.successFill, 0.55),
    builtUp: colors.border,
    grid: applyOpacity(colors.mutedText, 0.12),
    label: colors.secondaryText,
  };
}

export function getCenterTile(camera: Camera): MapTile {
  const zoom = Math.round(camera.zoom);
  const { x, y } = projectPoint(camera.center, zoom);
  return { zoom, x: Math.floor(x / tileSize), y: Math.floor(y / tileSize) };
}

/** Estimates, in pixels, the extent of `town` from its population. */
export function getBuiltUpRadius(town: Town, zoom: number): number {
  const radiusMetres = Math.sqrt(town.population / peoplePerSquareMetre / Math.PI);
  return Math.max(radiusMetres / getMetresPerPixel(town.lat, zoom), minBuiltUpRadiusPixels);
}

/** `towns` must be sorted largest first. A label that would overlap an earlier one is left out. */
export function selectTownLabels(towns: Town[], zoom: number): TownLabel[] {
  const labels: (TownLabel & Pixel & { width: number })[] = [];
  for (const town of towns) {
    const isCity = town.population >= cityPopulation;
    const fontSize = isCity ? 13 : 11;
    const width = town.name.length * fontSize * characterWidthRatio + labelSpacingPixels / 2;
    const { x, y } = projectPoint(town, zoom);
    const overlaps = labels.some(
      (label) =>
        Math.abs(label.x - x) < (label.width + width) / 2 && Math.abs(label.y - y) < labelSpacingPixels,
    );
    if (!overlaps) labels.push({ town, fontSize, fontWeight: isCity ? '700' : '500', x, y, width });
  }
  return labels;
}

/** Returns the meridians and parallels around the camera, about 64 pixels apart. */
export function listGridLines({ center, zoom }: Camera): [Point, Point][] {
  const stepDegrees = 90 / 2 ** Math.round(zoom);
  const stepCount = 12;
  const extent = stepCount * stepDegrees;
  const lines: [Point, Point][] = [];
  for (let index = -stepCount; index <= stepCount; index += 1) {
    const lat = (Math.round(center.lat / stepDegrees) + index) * stepDegrees;
    const lng = (Math.round(center.lng / stepDegrees) + index) * stepDegrees;
    lines.push([
      { lat: Math.max(center.lat - extent, -maxLatitude), lng },
      { lat: Math.min(center.lat + extent, maxLatitude), lng },
    ]);
    if (Math.abs(lat) <= maxLatitude)
      lines.push([
        { lat, lng: center.lng - extent },
        { lat, lng: center.lng + extent },
      ]);
  }
  return lines;
}
