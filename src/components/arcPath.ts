/** A point around the origin, as SVG writes it. Angles run clockwise from the top. */
export function pointAt(radius: number, degrees: number): string {
  'worklet';
  const angleRad = (degrees * Math.PI) / 180;
  return `${(radius * Math.sin(angleRad)).toFixed(2)} ${(-radius * Math.cos(angleRad)).toFixed(2)}`;
}

/** A clockwise arc around the origin. */
export function arcPath(radius: number, fromDegrees: number, toDegrees: number): string {
  'worklet';
  const isLong = toDegrees - fromDegrees > 180 ? 1 : 0;
  return `M${pointAt(radius, fromDegrees)}A${radius} ${radius} 0 ${isLong} 1 ${pointAt(radius, toDegrees)}`;
}
