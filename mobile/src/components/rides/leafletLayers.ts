import type { Town } from '@parvis/core/api/rides';
import type { Point } from '@parvis/core/rules/geo';
import { circleMarker, divIcon, type Layer, marker, polyline } from 'leaflet';
import { type Palette, sizes } from '../../theme';
import { getBuiltUpRadius, getMapColors, listGridLines, selectTownLabels, type TownLabel } from './baseMap';
import type { Camera } from './camera';
import { listArcPoints, type MapRoute, pinShape } from './mapContent';

// Keeps the base map under the routes, whichever is drawn first.
const baseLayerOptions = { pane: 'tilePane', interactive: false };

function createLabelLayer({ town, fontSize, fontWeight }: TownLabel, colors: Palette): Layer {
  const element = document.createElement('div');
  element.textContent = town.name;
  element.ariaHidden = 'true';
  Object.assign(element.style, {
    width: 'max-content',
    transform: 'translate(-50%, 2px)',
    font: `${fontWeight} ${fontSize}px system-ui, sans-serif`,
    color: getMapColors(colors).label,
    textShadow: `0 0 2px ${colors.background}, 0 0 2px ${colors.background}`,
  });
  const icon = divIcon({ html: element, className: '', iconSize: [0, 0] });
  return marker(town, { icon, pane: 'shadowPane', interactive: false, keyboard: false });
}

export function createBaseLayers(towns: Town[], camera: Camera, colors: Palette): Layer[] {
  const mapColors = getMapColors(colors);
  const discOptions = { ...baseLayerOptions, stroke: false, fillOpacity: 1 };
  return [
    ...towns.map((town) =>
      circleMarker(town, {
        ...discOptions,
        radius: getBuiltUpRadius(town, camera.zoom),
        color: mapColors.builtUp,
      }),
    ),
    polyline(listGridLines(camera), { ...baseLayerOptions, color: mapColors.grid, weight: 1 }),
    ...selectTownLabels(towns, camera.zoom).flatMap((label) => [
      circleMarker(label.town, { ...discOptions, radius: 2, color: mapColors.label }),
      createLabelLayer(label, colors),
    ]),
  ];
}

function createPinLayer({ origin, label, onPress }: MapRoute, colors: Palette): Layer {
  const size = sizes.touchTarget;
  const viewBox = [(pinShape.width - size) / 2, pinShape.height - size, size, size].join(' ');
  // Holds constants only. `label` is users' text, which Leaflet assigns to the `title` property.
  const html = `<svg viewBox="${viewBox}" aria-hidden="true"><path d="${pinShape.path}" fill="${colors.primary}" stroke="${colors.onPrimary}" stroke-width="2"/></svg>`;
  const icon = divIcon({ html, className: '', iconSize: [size, size], iconAnchor: [size / 2, size] });
  if (!onPress) return marker(origin, { icon, interactive: false, keyboard: false });
  return marker(origin, { icon, title: label, riseOnHover: true })
    .on('click', onPress)
    .on('keypress', ({ originalEvent }) => {
      if (originalEvent.key === 'Enter') onPress();
    });
}

export function createRouteLayers(routes: MapRoute[], position: Point | null, colors: Palette): Layer[] {
  const dotOptions = { interactive: false, radius: 7, color: colors.onPrimary, fillOpacity: 1 };
  return [
    ...routes.map((route) =>
      polyline(listArcPoints(route), {
        interactive: false,
        color: colors.primaryText,
        weight: 3,
        smoothFactor: 0.5,
      }),
    ),
    ...routes.map((route) =>
      circleMarker(route.destination, { ...dotOptions, weight: 2, fillColor: colors.success }),
    ),
    ...(position ? [circleMarker(position, { ...dotOptions, fillColor: colors.violet })] : []),
    ...routes.map((route) => createPinLayer(route, colors)),
  ];
}
