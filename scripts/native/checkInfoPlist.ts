import { findCaptures, readAppSource, readInfoPlist, readText } from './project';

/** The purpose string that each handler of react-native-permissions needs. */
const PURPOSE_KEYS_BY_HANDLER: Record<string, string | null> = {
  LocationAccuracy: 'NSLocationTemporaryUsageDescriptionDictionary',
  LocationAlways: 'NSLocationAlwaysAndWhenInUseUsageDescription',
  LocationWhenInUse: 'NSLocationWhenInUseUsageDescription',
  Notifications: null,
};

/** App Store Connect rejects an upload whose libraries link these APIs, even if the app never calls them. */
const PURPOSE_KEYS_BY_PACKAGE = {
  'expo-location': 'NSMotionUsageDescription',
  'react-native-fs': 'NSPhotoLibraryUsageDescription',
  'react-native-share': 'NSPhotoLibraryUsageDescription',
};

const REQUIRED_ENTRIES = {
  UIBackgroundModes: '"location"',
  CFBundleURLTypes: '"ridgetine"',
  UIApplicationSceneManifest: '.SceneDelegate"',
};

function listRequiredHandlers(source: string): string[] {
  const permissionHandlers = findCaptures(source, /\bIOS\.([A-Z_]+)/g).map(name =>
    name.toLowerCase().replace(/(?:^|_)(\w)/g, (_, initial: string) => initial.toUpperCase()),
  );
  return [
    ...permissionHandlers,
    ...findCaptures(source, /\bcheck(LocationAccuracy|Notifications)\(/g),
  ];
}

export function checkInfoPlist(): string[] {
  const info = readInfoPlist();
  const podfile = readText('ios/Podfile');
  const source = readAppSource();
  const problems: string[] = [];

  for (const handler of listRequiredHandlers(source)) {
    const key = PURPOSE_KEYS_BY_HANDLER[handler];
    if (!podfile.includes(`'${handler}'`)) {
      problems.push(`The Podfile's setup_permissions lacks ${handler}.`);
    }
    if (key === undefined) {
      problems.push(`PURPOSE_KEYS_BY_HANDLER has no entry for ${handler}.`);
    } else if (key && !info[key]) {
      problems.push(`Info.plist lacks ${key}.`);
    }
  }
  for (const [packageName, key] of Object.entries(PURPOSE_KEYS_BY_PACKAGE)) {
    if (source.includes(`from '${packageName}'`) && !info[key]) {
      problems.push(`Info.plist lacks ${key}, which ${packageName} requires.`);
    }
  }
  for (const [key, value] of Object.entries(REQUIRED_ENTRIES)) {
    if (!JSON.stringify(info[key] ?? null).includes(value)) {
      problems.push(`${key} in Info.plist lacks ${value}.`);
    }
  }
  if (JSON.stringify(info.NSAppTransportSecurity ?? null).includes('true')) {
    problems.push('NSAppTransportSecurity in Info.plist would allow cleartext in release builds.');
  }
  return problems;
}
