import type { TileSources } from '../interfaces/AppConfig';

export function createTileSources(
  usgsOrigin = 'https://basemap.nationalmap.gov',
  roadUrl = 'https://tiles.openfreemap.org/planet',
): TileSources {
  const getUsgsTemplate = (serviceName: string): string =>
    `${usgsOrigin}/arcgis/rest/services/${serviceName}/MapServer/tile/{z}/{y}/{x}`;
  return {
    topo: getUsgsTemplate('USGSTopo'),
    satellite: getUsgsTemplate('USGSImageryOnly'),
    hybrid: getUsgsTemplate('USGSImageryTopo'),
    road: roadUrl,
  };
}
