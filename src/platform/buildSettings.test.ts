import { readAppConfig } from './buildSettings';

jest.mock('react-native-device-info', () => ({ getVersion: () => '1.2.3' }));

test('the API address comes from the build settings, without a trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

  expect(readAppConfig()).toMatchObject({ apiUrl: 'https://api.example.com', version: '1.2.3' });
});

test('USGS tile addresses are in z, y, x order', () => {
  expect(readAppConfig().tileSources.topo).toMatch(/USGSTopo\/MapServer\/tile\/{z}\/{y}\/{x}$/);
});
