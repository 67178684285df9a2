import type { Point } from '@parvis/core/rules/geo';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStyleHook, useColors } from '../../context/PreferencesContext';
import { useMapSettings } from '../../services/rides';
import { applyOpacity, radius, space } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { getMapColors } from './baseMap';
import { type Camera, clampCamera, fitCamera, getMetresPerPixel, type Size, zoomCamera } from './camera';
import { MapCanvas } from './MapCanvas';
import { type MapRoute, pinShape } from './mapContent';

const maxScaleWidth = 120;
const pickerPinScale = 1.25;

function MapScale({ camera }: { camera: Camera }): ReactNode {
  const styles = useStyles();
  const metresPerPixel = getMetresPerPixel(camera.center.lat, camera.zoom);
  const maxMetres = maxScaleWidth * metresPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  const metres = magnitude * ([5, 2].find((multiple) => multiple * magnitude <= maxMetres) ?? 1);
  return (
    <View style={[styles.scale, { width: metres / metresPerPixel }]}>
      <Text color="secondaryText" centered allowFontScaling={false} style={styles.scaleLabel}>
        {metres < 1000 ? `${metres} m` : `${metres / 1000} km`}
      </Text>
    </View>
  );
}

function PickerPin(): ReactNode {
  const colors = useColors();
  const { width, height, path } = pinShape;
  return (
    <View style={useStyles().pickerPin}>
      <Svg width={width * pickerPinScale} height={height * pickerPinScale} viewBox={`0 0 ${width} ${height}`}>
        <Path d={path} fill={colors.primary} stroke={colors.onPrimary} strokeWidth={2} />
      </Svg>
    </View>
  );
}

type Props = {
  /** The camera fits these points whenever their coordinates change. */
  focus: Point[];
  routes?: MapRoute[];
  position?: Point | null;
  /** Makes the map a picker: a pin marks its centre, and a tap moves the centre. */
  onCenterChange?: (center: Point) => void;
  style: StyleProp<ViewStyle>;
};

function MeasuredMap({
  focus,
  routes = [],
  position = null,
  onCenterChange,
  size,
}: Omit<Props, 'style'> & { size: Size }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const defaultCenter = useMapSettings()?.center;
  const points = focus.length === 0 && defaultCenter ? [defaultCenter] : focus;
  const pointsKey = JSON.stringify(points);
  const [camera, setCamera] = useState(() => fitCamera(points, size));
  const [fittedKey, setFittedKey] = useState(pointsKey);
  if (fittedKey !== pointsKey) {
    setFittedKey(pointsKey);
    // An empty list leaves the camera where it is, unless it has never been fitted.
    if (focus.length > 0 || fittedKey === '[]') setCamera(fitCamera(points, size));
  }

  useEffect(() => onCenterChange?.(clampCamera(camera).center), [camera, onCenterChange]);

  function handlePress(center: Point): void {
    if (onCenterChange) setCamera(clampCamera({ ...camera, center }));
  }

  return (
    <>
      <MapCanvas
        size={size}
        camera={camera}
        routes={routes}
        position={position}
        onCameraChange={setCamera}
        onPress={handlePress}
      />
      {onCenterChange && <PickerPin />}
      <MapScale camera={camera} />
      <View style={styles.controls}>
        <IconButton icon={Plus} label={t('Zoom in')} onPress={() => setCamera(zoomCamera(camera, 1))} />
        <IconButton icon={Minus} label={t('Zoom out')} onPress={() => setCamera(zoomCamera(camera, -1))} />
        {position && (
          <IconButton
            icon={LocateFixed}
            color="violet"
            label={t('Centre on my position')}
            onPress={() => setCamera(fitCamera([position], size))}
          />
        )}
      </View>
    </>
  );
}

export function RideMap({ style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers may report an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View style={[styles.frame, style]}>
      <View testID="ride-map" style={styles.land} onLayout={handleLayout}>
        {size && <MeasuredMap {...props} size={size} />}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.xl,
      backgroundColor: colors.background,
    },
    land: { flex: 1, backgroundColor: getMapColors(colors).land },
    controls: {
      position: 'absolute',
      top: space.sm,
      end: space.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
      backgroundColor: colors.surface,
    },
    // At the top, since Apple's and Google's logos must stay visible at the bottom.
    scale: {
      position: 'absolute',
      top: 12,
      start: 12,
      pointerEvents: 'none',
      borderWidth: 1.5,
      borderTopWidth: 0,
      borderColor: colors.mutedText,
      backgroundColor: applyOpacity(colors.surface, 0.85),
    },
    scaleLabel: { fontSize: 10, lineHeight: 14 },
    pickerPin: { position: 'absolute', bottom: '50%', alignSelf: 'center', pointerEvents: 'none' },
  }),
);
