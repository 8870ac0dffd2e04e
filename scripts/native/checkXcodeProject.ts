import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { project, type XcodeObject } from 'xcode';
import { findMissing, IOS_APP, listFiles } from './project';
import { listAssetDirectories, listFontPaths } from './requiredAssets';

function getFilePath({ path, sourceTree }: XcodeObject = {}): string[] {
  // CocoaPods and the SDK provide the others.
  const isOurs = sourceTree === '"<group>"' && !path?.endsWith('.xcconfig"');
  return path && isOurs ? [join('ios', path.replaceAll('"', ''))] : [];
}

export function checkXcodeProject(): string[] {
  const { objects } = project('ios/Ridgetine.xcodeproj/project.pbxproj').parseSync().hash.project;
  const { PBXBuildFile: buildFiles = {}, PBXFileReference: fileReferences = {} } = objects;

  function findMissingFromPhase(phaseClass: string, expectedPaths: string[]): string[] {
    const paths = Object.values(objects[phaseClass] ?? {})
      .flatMap(phase => phase.files ?? [])
      .flatMap(({ value }) => getFilePath(fileReferences[buildFiles[value]?.fileRef ?? '']));
    return findMissing(expectedPaths, paths).map(path => `${phaseClass} lacks ${basename(path)}.`);
  }

  return [
    ...Object.values(fileReferences)
      .flatMap(getFilePath)
      .filter(path => !existsSync(path))
      .map(path => `The Xcode project refers to ${path}, which does not exist.`),
    ...findMissingFromPhase('PBXSourcesBuildPhase', listFiles(IOS_APP, /\.(swift|mm?)$/)),
    ...findMissingFromPhase('PBXResourcesBuildPhase', [
      `${IOS_APP}/Images.xcassets`,
      ...listFiles(IOS_APP, /\.(storyboard|xcprivacy)$/),
      ...listFontPaths(),
      ...listAssetDirectories(),
    ]),
  ];
}
