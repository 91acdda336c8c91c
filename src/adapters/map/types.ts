import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement } from 'react';

import type { LngLat, MapCamera } from '~/lib/mercator';

export const MIN_MAP_ZOOM = 2.5;
/** Offline packs end at zoom 14; the renderer enlarges those tiles beyond it. */
export const MAX_MAP_ZOOM = 18;
/** Mapbox draws about this many view annotations at full frame rate. */
export const MAX_MARKER_COUNT = 100;

/** A constant, or the value of the named feature property. */
export type PaintValue<T> = T | readonly ['get', string];

interface LayerBase {
  id: string;
  minZoom?: number;
  maxZoom?: number;
}

/** Draws the polygons of its source. */
export interface FillLayer extends LayerBase {
  type: 'fill';
  paint: { fillColor: PaintValue<string>; fillOpacity: number };
}

/** Draws the lines and polygon outlines of its source. */
export interface LineLayer extends LayerBase {
  type: 'line';
  paint: {
    lineColor: PaintValue<string>;
    lineWidth: number;
    lineOpacity: number;
    lineBlur?: number;
    lineDasharray?: number[];
  };
}

/** Draws the points of its source. */
export interface CircleLayer extends LayerBase {
  type: 'circle';
  paint: {
    circleColor: PaintValue<string>;
    circleRadius: PaintValue<number>;
    circleOpacity: number;
    circleStrokeColor?: PaintValue<string>;
    circleStrokeWidth?: number;
  };
}

/** Pairs of zoom and value, with the base of the curve between them. */
type ZoomCurve = ['interpolate', ['exponential', number], ['zoom'], ...number[]];

/** Tints the ground around the points of its source. A renderer without blur leaves it out. */
export interface TintLayer extends LayerBase {
  type: 'circle';
  paint: {
    circleColor: string;
    circleBlur: number;
    circleRadius: ZoomCurve;
    circleOpacity: ZoomCurve;
  };
}

/** There is no text layer: the renderer does not shape Indic scripts, so text is a `MapMarker`. */
export type MapLayer = FillLayer | LineLayer | CircleLayer | TintLayer;

export interface MapSource {
  id: string;
  /** A feature of a pressable source has the string properties `id` and `label`. */
  data: FeatureCollection;
  layers: MapLayer[];
  onFeaturePress?: (featureId: string) => void;
}

/** A native view that follows a position. It ignores touches unless it has `onDragEnd`. */
export interface MapMarker {
  id: string;
  position: LngLat;
  anchor: 'center' | 'bottom' | 'left' | 'right';
  content: ReactElement;
  onDragEnd?: (position: LngLat) => void;
  /** Applies only together with `onDragEnd`. */
  onPress?: () => void;
}

export interface MapViewProps {
  /** The view moves whenever it receives a different object. */
  camera: MapCamera;
  /** A hosted style, or null for a plain `backgroundColor` that needs no network. */
  styleUrl: string | null;
  backgroundColor: string;
  /** Bottom to top. */
  sources: MapSource[];
  markers: MapMarker[];
  isInteractive: boolean;
  /** The height of whatever covers the bottom edge; the provider's logo stays above it. */
  bottomInset: number;
  accessibilityLabel: string;
  /** Called when the camera comes to rest. */
  onCameraChange: (camera: MapCamera) => void;
  /** Called for a press that hits no feature of a pressable source. */
  onPress?: (position: LngLat) => void;
}

export interface MapStyleUrls {
  light: string;
  dark: string;
}

export interface MapAdapter {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /** Null when the build has no access token or no published style. */
  styleUrls: MapStyleUrls | null;
}
