import { type Point, projectPoint, unprojectPixel } from '@parvis/core/rules/geo';
import type { Camera, Size } from './camera';

export type MapRoute = { id: string; origin: Point; destination: Point; label: string; onPress?: () => void };

/** What each of the three map implementations accepts. */
export type MapCanvasProps = {
  size: Size;
  camera: Camera;
  routes: MapRoute[];
  position: Point | null;
  onCameraChange: (update: (camera: Camera) => Camera) => void;
  onPress: (point: Point) => void;
};

/** A pin whose tip is at the bottom centre of its box, with a round hole in its head. */
export const pinShape = {
  width: 24,
  height: 32,
  path: 'M12 31C9 26 1 20 1 12a11 11 0 0 1 22 0c0 8-8 14-11 19zM12 9.5a2.5 2.5 0 0 0 0 5a2.5 2.5 0 0 0 0-5z',
};

const arcSegmentCount = 24;
const arcHeightRatio = 0.12;

/** A route is drawn as an arc, which cannot be mistaken for the road that the driver takes. */
export function listArcPoints(route: MapRoute): Point[] {
  const start = projectPoint(route.origin, 0);
  const end = projectPoint(route.destination, 0);
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  return Array.from({ length: arcSegmentCount + 1 }, (_value, index) => {
    const progress = index / arcSegmentCount;
    const offset = 4 * arcHeightRatio * progress * (1 - progress);
    return unprojectPixel(
      { x: start.x + deltaX * progress + deltaY * offset, y: start.y + deltaY * progress - deltaX * offset },
      0,
    );
  });
}
