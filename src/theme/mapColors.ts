import type { ColorScheme } from './colors';

const lightMapColors = {
  sea: '#C3DEE6',
  shallowSea: '#DDEFF1',
  coast: '#93BCC7',
  river: '#9CC8D8',
  /** All land until the state outlines are cached, then only the neighbouring countries. */
  land: '#EEEADC',
  indiaLand: '#FAF7EC',
  border: '#B9AE94',
  woodland: '#DFEBCF',
  forest: '#BCD9A5',
  desert: '#F3DDA9',
  mountains: '#D8CFC2',
  road: '#E2D5B8',
  stateLabel: '#6F654F',
  cityLabel: '#2F3742',
  seaLabel: '#35626F',
  zoneLabel: '#23602F',
  cluster: '#007A45',
  clusterText: '#FFFFFF',
  smallCluster: '#BFE6CD',
  smallClusterText: '#004D2B',
  markerOutline: '#FFFFFF',
  unsent: '#D97706',
  selection: '#2563EB',
  zone: '#3E9250',
  wetland: '#2287A8',
  habitat: '#B49A3C',
  range: '#C2417A',
  obis: '#1D4F91',
  annotation: '#7C3AED',
  pin: '#DC2626',
  offlineArea: '#475569',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  sea: '#08131F',
  shallowSea: '#10283A',
  coast: '#2B4A5C',
  river: '#28506A',
  land: '#172027',
  indiaLand: '#202C31',
  border: '#56676B',
  woodland: '#1F3630',
  forest: '#1F4236',
  desert: '#3D3A2D',
  mountains: '#36414C',
  road: '#3A484E',
  stateLabel: '#A3B1AE',
  cityLabel: '#E2E8EC',
  seaLabel: '#7399B0',
  zoneLabel: '#9BDCAC',
  cluster: '#34D399',
  clusterText: '#04271A',
  smallCluster: '#17614A',
  smallClusterText: '#D1FAE5',
  markerOutline: '#0B141A',
  unsent: '#FCD34D',
  selection: '#60A5FA',
  zone: '#5DBB78',
  wetland: '#4FB6D8',
  habitat: '#CDB65C',
  range: '#F08AB4',
  obis: '#8AB8F5',
  annotation: '#B79CFA',
  pin: '#F87171',
  offlineArea: '#CBD5E1',
};

export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: lightMapColors,
  dark: darkMapColors,
};

/** For the `boxShadow` style: dims the map outside a frame. */
export const FRAME_SCRIM = '0 0 0 1000px rgba(3, 7, 18, 0.32)';
