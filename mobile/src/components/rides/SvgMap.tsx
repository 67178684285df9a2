import type { Pixel, Point } from '@parvis/core/rules/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Circle, G, Path, Polyline, Text as SvgText } from 'react-native-svg';
import { useColors } from '../../context/PreferencesContext';
import { useTowns } from '../../services/rides';
import { sizes } from '../../theme';
import { getBuiltUpRadius, getCenterTile, getMapColors, listGridLines, selectTownLabels } from './baseMap';
import { panCamera, toScreenPixel, zoomCamera } from './camera';
import { listArcPoints, type MapCanvasProps, pinShape } from './mapContent';
import { MapCredit } from './MapCredit';

function SvgLayers({ size, camera, routes, position }: MapCanvasProps): ReactNode {
  const colors = useColors();
  const mapColors = getMapColors(colors);
  const towns = useTowns(getCenterTile(camera)) ?? [];

  function formatPoints(points: Point[]): string {
    return points
      .map((point) => toScreenPixel(point, camera, size))
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
      .join(' ');
  }

  function formatTranslation(point: Point): string {
    return `translate(${formatPoints([point])})`;
  }

  return (
    <Svg {...size}>
      {towns.map((town) => (
        <Circle
          key={town.id}
          transform={formatTranslation(town)}
          r={getBuiltUpRadius(town, camera.zoom)}
          fill={mapColors.builtUp}
        />
      ))}
      <Path
        d={listGridLines(camera)
          .map((line) => `M${formatPoints(line)}`)
          .join('')}
        stroke={mapColors.grid}
      />
      {selectTownLabels(towns, camera.zoom).map(({ town, fontSize, fontWeight }) => (
        <G
          key={town.id}
          transform={formatTranslation(town)}
          fontSize={fontSize}
          fontWeight={fontWeight}
          textAnchor="middle"
          fill={mapColors.label}
        >
          <Circle r={2} />
          <SvgText y={fontSize + 3}>{town.name}</SvgText>
        </G>
      ))}
      {routes.map((route) => (
        <Polyline
          key={route.id}
          points={formatPoints(listArcPoints(route))}
          fill="none"
          stroke={colors.primaryText}
          strokeWidth={3}
        />
      ))}
      {position && (
        <Circle
          transform={formatTranslation(position)}
          r={7}
          fill={colors.violet}
          stroke={colors.onPrimary}
          strokeWidth={3}
        />
      )}
      {routes.map((route) => (
        <G key={route.id} stroke={colors.onPrimary} strokeWidth={2}>
          <Circle transform={formatTranslation(route.destination)} r={7} fill={colors.success} />
          <Path
            transform={`${formatTranslation(route.origin)} translate(${-pinShape.width / 2},${-pinShape.height})`}
            d={pinShape.path}
            fill={colors.primary}
          />
        </G>
      ))}
    </Svg>
  );
}

/** The map of an Android build that has no Google Maps key. */
export function SvgMap(props: MapCanvasProps): ReactNode {
  const { size, camera, routes, onCameraChange, onPress } = props;

  function handleTap({ x, y }: Pixel): void {
    const tappedRoute = routes.find(({ origin }) => {
      const tip = toScreenPixel(origin, camera, size);
      return Math.hypot(tip.x - x, tip.y - pinShape.height / 2 - y) <= sizes.touchTarget / 2;
    });
    if (tappedRoute?.onPress) tappedRoute.onPress();
    else onPress(panCamera(camera, { x: x - size.width / 2, y: y - size.height / 2 }).center);
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      onCameraChange((current) => panCamera(current, { x: -changeX, y: -changeY })),
    );
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => onCameraChange((current) => zoomCamera(current, Math.log2(scaleChange))));
  const tap = Gesture.Tap().withTestId('map-tap').runOnJS(true).onEnd(handleTap);

  // A modal is a separate native window, so the map brings its own gesture root.
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View collapsable={false}>
          <SvgLayers {...props} />
        </View>
      </GestureDetector>
      <MapCredit />
    </GestureHandlerRootView>
  );
}
