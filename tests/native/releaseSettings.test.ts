import { spawnSync } from 'node:child_process';
import { devNull } from 'node:os';

test.each(['', 'http://api.example.com'])(
  'a release bundle with the API address "%s" fails',
  apiUrl => {
    const result = spawnSync(
      'node_modules/.bin/react-native',
      ['bundle', '--entry-file', 'index.js', '--dev', 'false', '--bundle-output', devNull],
      { encoding: 'utf8', env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl } },
    );

    expect(result.stderr).toContain('A release build needs EXPO_PUBLIC_API_URL');
    expect(result.status).toBe(1);
  },
);
