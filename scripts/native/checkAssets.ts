import { existsSync } from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';
import {
  ANDROID_MAIN,
  findCaptures,
  findMissing,
  IOS_APP,
  listFiles,
  readAppSource,
  readInfoPlist,
  readText,
} from './project';
import { listAssetDirectories, listFontPaths } from './requiredAssets';

const ICON_FONTS = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

function listCatalogImages(): string[] {
  const images = listFiles(IOS_APP, /^Contents\.json$/).flatMap(path =>
    findCaptures(readText(path), /"filename" ?: "(.+)"/g).map(name => join(dirname(path), name)),
  );
  const imageSets = findCaptures(readText(`${IOS_APP}/LaunchScreen.storyboard`), /image="(\w+)"/g);
  return [...images, ...imageSets.map(name => `${IOS_APP}/Images.xcassets/${name}.imageset`)];
}

function findMissingAndroidResources(): string[] {
  const xml = listFiles(ANDROID_MAIN, /\.xml$/)
    .map(readText)
    .join('\n');
  const expected = [
    ...findCaptures(xml, /@((?:drawable|mipmap|color|string|style)\/\w+)/g),
    ...findCaptures(readAppSource(), /smallIcon: '(\w+)'/g).map(name => `drawable/${name}`),
  ];
  const fileResources = listFiles(`${ANDROID_MAIN}/res`, /./).map(
    path => `${basename(dirname(path)).split('-')[0]}/${parse(path).name}`,
  );
  const valueResources = [...xml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
    ([, type, name]) => `${type}/${name}`,
  );
  return findMissing(expected, [...fileResources, ...valueResources]);
}

export function checkAssets(): string[] {
  const fontPaths = [...listFontPaths(), ...listFiles(ICON_FONTS, /\.ttf$/)];
  const declaredFonts = [readInfoPlist().UIAppFonts].flat();
  const isPackagedOnAndroid = readText('android/app/build.gradle').includes('"../../src/assets"');
  return [
    ...[...fontPaths, ...listAssetDirectories(), ...listCatalogImages()]
      .filter(path => !existsSync(path))
      .map(path => `${path} does not exist.`),
    ...findMissing(
      fontPaths.map(path => basename(path)),
      declaredFonts,
    ).map(name => `UIAppFonts lacks ${name}.`),
    ...findMissingAndroidResources().map(name => `The Android resource ${name} does not exist.`),
    ...(isPackagedOnAndroid ? [] : ['android/app/build.gradle does not package src/assets.']),
  ];
}
