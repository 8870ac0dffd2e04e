export const TEST_CONFIG = {
  apiUrl: 'http://api.test',
  version: '1.0.0',
  tileSources: {
    topo: 'http://tiles.test/topo/{z}/{y}/{x}',
    satellite: 'http://tiles.test/satellite/{z}/{y}/{x}',
    hybrid: 'http://tiles.test/hybrid/{z}/{y}/{x}',
    road: 'http://tiles.test/road.json',
  },
};
