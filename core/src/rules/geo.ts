export type Point = { lat: number; lng: number };
export type Pixel = { x: number; y: number };

export const tileSize = 256;
export const minZoom = 3;
export const maxZoom = 17;
/** Web Mercator does not reach the poles. */
export const maxLatitude = 85;
export const metresPerDegree = 111_320;
export const radiansPerDegree = Math.PI / 180;

/** Returns the Web Mercator position of `point` in a world that is `tileSize * 2 ** zoom` pixels wide. */
export function projectPoint({ lat, lng }: Point, zoom: number): Pixel {
  const worldSize = tileSize * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(lat * radiansPerDegree));
  return { x: (lng / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

/** The inverse of `projectPoint`. */
export function unprojectPixel({ x, y }: Pixel, zoom: number): Point {
  const worldSize = tileSize * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSize) * 2 * Math.PI;
  return { lat: Math.atan(Math.sinh(mercatorY)) / radiansPerDegree, lng: (x / worldSize - 0.5) * 360 };
}

export function roundPoint({ lat, lng }: Point, stepsPerDegree: number): Point {
  return {
    lat: Math.round(lat * stepsPerDegree) / stepsPerDegree,
    lng: Math.round(lng * stepsPerDegree) / stepsPerDegree,
  };
}

/** An equirectangular approximation, which is close enough at the length of a car journey. */
export function calculateDistanceMetres(from: Point, to: Point): number {
  const longitudeScale = Math.cos(((from.lat + to.lat) / 2) * radiansPerDegree);
  return Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale) * metresPerDegree;
}
