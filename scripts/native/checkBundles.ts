import { join, relative, resolve } from 'node:path';
import { createOutputDirectory, PLATFORMS, readText, runCommand } from './project';

const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

/** The bundles are never run, so these addresses are never requested. */
const RELEASE_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
};

function checkBundle(platform: string): string[] {
  const outputDirectory = createOutputDirectory();
  const bundlePath = join(outputDirectory, 'index.bundle');
  runCommand(
    'node_modules/.bin/react-native',
    [
      'bundle',
      ...[
        '--platform',
        platform,
        '--entry-file',
        'index.js',
        '--dev',
        'false',
        '--minify',
        'false',
      ],
      ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
      ...['--assets-dest', outputDirectory],
    ],
    RELEASE_SETTINGS,
  );
  runCommand(`node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`, [
    ...['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
  ]);

  const { sources }: { sources: string[] } = JSON.parse(readText(`${bundlePath}.map`));
  const paths = sources.map(source => relative('.', resolve(source)));
  if (!paths.includes('index.js')) {
    return [`The ${platform} source map does not list index.js, so its paths cannot be checked.`];
  }
  return paths
    .filter(path => /^(dev|tests|scripts|benchmarks)\//.test(path))
    .map(path => `The ${platform} release bundle holds ${path}.`);
}

export function checkBundles(): string[] {
  return PLATFORMS.flatMap(checkBundle);
}
