import { existsSync } from 'node:fs';
import { ANDROID_MAIN, findCaptures, findMissing, readAppSource, readXml } from './project';

const NOTIFEE_SERVICE = 'app.notifee.core.ForegroundService';

/** Text in the app's source, and the permissions that its presence requires. */
const PERMISSIONS_BY_USAGE = {
  'fetch(': ['android.permission.INTERNET'],
  'NetInfo.': ['android.permission.ACCESS_NETWORK_STATE'],
  'Vibration.': ['android.permission.VIBRATE'],
  displayNotification: ['android.permission.POST_NOTIFICATIONS'],
  SET_EXACT: ['android.permission.SCHEDULE_EXACT_ALARM'],
  asForegroundService: ['android.permission.FOREGROUND_SERVICE'],
  FOREGROUND_SERVICE_TYPE_LOCATION: ['android.permission.FOREGROUND_SERVICE_LOCATION'],
  NativeStoreBilling: ['com.android.vending.BILLING'],
};

function listRequiredPermissions(source: string): string[] {
  return [
    ...findCaptures(source, /\bANDROID\.([A-Z_]+)/g).map(name => `android.permission.${name}`),
    ...Object.entries(PERMISSIONS_BY_USAGE).flatMap(([usage, permissions]) =>
      source.includes(usage) ? permissions : [],
    ),
  ];
}

export function checkAndroidManifest(): string[] {
  const manifest = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`);
  function listValues(tagName: string, attribute: string, name?: string): string[] {
    return [...manifest.getElementsByTagName(tagName)]
      .filter(element => element.getAttribute('tools:node') !== 'remove')
      .filter(element => !name || element.getAttribute('android:name') === name)
      .flatMap(element => element.getAttribute(`android:${attribute}`) ?? []);
  }

  const problems = [
    ...findMissing(listRequiredPermissions(readAppSource()), listValues('uses-permission', 'name')),
    ...findMissing(['ridgetine'], listValues('data', 'scheme')).map(name => `the scheme ${name}`),
  ].map(name => `The manifest does not declare ${name}.`);

  for (const name of [...listValues('application', 'name'), ...listValues('activity', 'name')]) {
    if (!existsSync(`${ANDROID_MAIN}/java/com/ridgetine/${name.slice(1)}.kt`)) {
      problems.push(`The manifest names the class ${name}, which has no source file.`);
    }
  }
  if (!listValues('service', 'foregroundServiceType', NOTIFEE_SERVICE).includes('location')) {
    problems.push(`${NOTIFEE_SERVICE} needs foregroundServiceType="location".`);
  }
  if (listValues('application', 'usesCleartextTraffic').includes('true')) {
    problems.push('usesCleartextTraffic="true" would apply to release builds.');
  }
  return problems;
}
