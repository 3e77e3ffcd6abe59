// Takes the place of react-native-svg: a browser draws these shapes itself, from the same props.
export const Svg = 'svg';
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';

export default Svg;
