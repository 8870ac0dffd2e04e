import { existsSync, readdirSync } from 'node:fs';
import { findCaptures, findMissing, PLATFORMS, readAppSource, runCommand } from './project';

/** The two commands that settings.gradle and the Podfile run. */
function listLinkedPackages(platform: string): string[] {
  function runAutolinking<Output>(command: string, platformName: string): Output {
    const args = [command, '--json', '--platform', platformName];
    return JSON.parse(runCommand('node_modules/.bin/expo-modules-autolinking', args));
  }
  const { dependencies } = runAutolinking<{ dependencies: object }>(
    'react-native-config',
    platform,
  );
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [...Object.keys(dependencies), ...modules.map(module => module.packageName)];
}

export function checkAutolinking(): string[] {
  const importedPackages = findCaptures(readAppSource(), /from '((?:@[\w-]+\/)?[\w-]+)/g);
  return PLATFORMS.flatMap(platform => {
    const nativePackages = importedPackages.filter(name =>
      existsSync(`node_modules/${name}/${platform}`),
    );
    return findMissing(
      [...nativePackages, ...readdirSync('modules')],
      listLinkedPackages(platform),
    ).map(name => `The app imports ${name}, which is not linked on ${platform}.`);
  });
}
