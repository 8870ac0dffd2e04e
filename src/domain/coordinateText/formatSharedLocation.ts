import type { Coordinate } from '../../utils/geodesy';

/** The name, the coordinates in the sender's format, and an RFC 5870 link that map apps open. */
export function formatSharedLocation(
  name: string | undefined,
  formattedCoordinates: string,
  { lat, lon }: Coordinate,
): string {
  const link = `geo:${lat.toFixed(6)},${lon.toFixed(6)}`;
  return [name, formattedCoordinates, link].filter(Boolean).join('\n');
}
