import 'leaflet/dist/leaflet.css';
import { maxZoom, minZoom } from '@parvis/core/rules/geo';
import { type Layer, layerGroup, Map as LeafletMap, type LeafletMouseEvent, tileLayer } from 'leaflet';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useColors } from '../../context/PreferencesContext';
import { useMapSettings, useTowns } from '../../services/rides';
import { getCenterTile } from './baseMap';
import { type Camera, clampCamera } from './camera';
import { createBaseLayers, createRouteLayers } from './leafletLayers';
import type { MapCanvasProps } from './mapContent';
import { MapCredit } from './MapCredit';

/** Returns an effect's cleanup function. */
function addLayers(map: LeafletMap | null, layers: Layer[]): () => void {
  const group = layerGroup(layers);
  map?.addLayer(group);
  return () => group.remove();
}

export function MapCanvas({
  size,
  camera,
  routes,
  position,
  onCameraChange,
  onPress,
}: MapCanvasProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const tiles = useMapSettings()?.tiles;
  const towns = useTowns(tiles === null ? getCenterTile(camera) : null);
  const [map, setMap] = useState<LeafletMap | null>(null);
  // Sending the map's own camera back to it would interrupt the next gesture.
  const reportedCamera = useRef<Camera>(null);

  const createMap = useCallback((container: HTMLDivElement) => {
    const createdMap = new LeafletMap(container, {
      minZoom,
      maxZoom,
      zoomSnap: 0,
      worldCopyJump: true,
      trackResize: false,
      zoomAnimation: false,
      zoomControl: false,
      attributionControl: false,
    });
    setMap(createdMap);
    return () => void createdMap.remove();
  }, []);

  const handleMoveEnd = useEffectEvent((movedMap: LeafletMap) => {
    const nextCamera = clampCamera({ center: movedMap.getCenter(), zoom: movedMap.getZoom() });
    reportedCamera.current = nextCamera;
    onCameraChange(() => nextCamera);
  });
  const handleClick = useEffectEvent(({ latlng }: LeafletMouseEvent) =>
    onPress({ lat: latlng.lat, lng: latlng.lng }),
  );

  // The handlers are attached after `setView`, so only the user's own moves are reported.
  useEffect(() => {
    if (!map) return;
    map.invalidateSize({ animate: false });
    if (camera !== reportedCamera.current) map.setView(camera.center, camera.zoom, { animate: false });
    const handlers = {
      moveend: () => handleMoveEnd(map),
      click: (event: LeafletMouseEvent) => handleClick(event),
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map, camera, size]);

  // Tile services identify a site by its origin, which the app's referrer policy otherwise withholds.
  useEffect(
    () => addLayers(map, tiles ? [tileLayer(tiles.urlTemplate, { referrerPolicy: 'origin' })] : []),
    [map, tiles],
  );
  useEffect(
    () => addLayers(map, tiles ? [] : createBaseLayers(towns ?? [], camera, colors)),
    [map, tiles, towns, camera, colors],
  );
  useEffect(
    () => addLayers(map, createRouteLayers(routes, position, colors)),
    [map, routes, position, colors],
  );

  return (
    <>
      {/* A touch that starts on the map must not start the page's pull to refresh. */}
      <div
        ref={createMap}
        role="group"
        aria-label={t('Map')}
        style={containerStyle}
        onTouchStart={(event) => event.stopPropagation()}
        onTouchMove={(event) => event.stopPropagation()}
      />
      <MapCredit text={tiles?.attribution} />
    </>
  );
}

const containerStyle = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  background: 'none',
  outlineOffset: -2,
} as const;
