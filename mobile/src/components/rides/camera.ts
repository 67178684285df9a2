import {
  maxLatitude,
  maxZoom,
  metresPerDegree,
  minZoom,
  type Pixel,
  type Point,
  projectPoint,
  radiansPerDegree,
  tileSize,
  unprojectPixel,
} from '@parvis/core/rules/geo';

export type Size = { width: number; height: number };
export type Camera = { center: Point; zoom: number };

const europeCamera: Camera = { center: { lat: 47, lng: 5 }, zoom: 4 };
const fitPaddingPixels = 44;
const maxFitZoom = 12;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function clampCamera({ center, zoom }: Camera): Camera {
  return {
    center: {
      lat: clampValue(center.lat, -maxLatitude, maxLatitude),
      lng: clampValue(center.lng, -180, 180),
    },
    zoom: clampValue(zoom, minZoom, maxZoom),
  };
}

export function fitCamera(points: Point[], size: Size): Camera {
  if (points.length === 0) return europeCamera;
  const pixels = points.map((point) => projectPoint(point, 0));
  const left = Math.min(...pixels.map(({ x }) => x));
  const right = Math.max(...pixels.map(({ x }) => x));
  const top = Math.min(...pixels.map(({ y }) => y));
  const bottom = Math.max(...pixels.map(({ y }) => y));
  const horizontalScale = Math.max(size.width - 2 * fitPaddingPixels, 1) / (right - left);
  const verticalScale = Math.max(size.height - 2 * fitPaddingPixels, 1) / (bottom - top);
  return clampCamera({
    center: unprojectPixel({ x: (left + right) / 2, y: (top + bottom) / 2 }, 0),
    zoom: Math.min(Math.log2(Math.min(horizontalScale, verticalScale)), maxFitZoom),
  });
}

export function toScreenPixel(point: Point, { center, zoom }: Camera, size: Size): Pixel {
  const pixel = projectPoint(point, zoom);
  const centerPixel = projectPoint(center, zoom);
  return { x: pixel.x - centerPixel.x + size.width / 2, y: pixel.y - centerPixel.y + size.height / 2 };
}

/** Moves the centre by `offset` screen pixels. */
export function panCamera({ center, zoom }: Camera, offset: Pixel): Camera {
  const { x, y } = projectPoint(center, zoom);
  return clampCamera({ center: unprojectPixel({ x: x + offset.x, y: y + offset.y }, zoom), zoom });
}

export function zoomCamera({ center, zoom }: Camera, zoomChange: number): Camera {
  return clampCamera({ center, zoom: zoom + zoomChange });
}

export function getMetresPerPixel(lat: number, zoom: number): number {
  return (360 * metresPerDegree * Math.cos(lat * radiansPerDegree)) / (tileSize * 2 ** zoom);
}
