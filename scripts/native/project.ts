import { DOMParser, onErrorStopParsing, type Document } from '@xmldom/xmldom';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from 'plist';

export const PLATFORMS = ['android', 'ios'] as const;
export const ANDROID_MAIN = 'android/app/src/main';
export const IOS_APP = 'ios/Ridgetine';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

export function readXml(path: string): Document {
  return new DOMParser({ onError: onErrorStopParsing }).parseFromString(readText(path), 'text/xml');
}

export function readInfoPlist(): Record<string, unknown> {
  return plist.parse(readText(`${IOS_APP}/Info.plist`));
}

export function listFiles(directory: string, namePattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && namePattern.test(entry.name))
    .map(entry => join(entry.parentPath, entry.name));
}

/** The text of all of the app's TypeScript, without its tests. */
export function readAppSource(): string {
  return listFiles('src', /(?<!\.test)\.tsx?$/)
    .map(readText)
    .join('\n');
}

/** The distinct values of the first group of `pattern`, which must be global. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].flatMap(match => match[1] ?? []))];
}

export function findMissing(expected: string[], actual: unknown[]): string[] {
  return expected.filter(value => !actual.includes(value));
}

/** Returns the command's standard output, and throws with its standard error when it fails. */
export function runCommand(path: string, args: string[], env: Record<string, string> = {}): string {
  return execFileSync(path, args, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

/** The directory is deleted when the process exits. */
export function createOutputDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'ridgetine-native-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}
