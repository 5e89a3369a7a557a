import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Relative to the repository root, where npm runs scripts.
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
export const IOS_SOURCE_DIRECTORY = 'ios/Hexmile';

export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(relativePath => path.join(directory, relativePath))
    .filter(filePath => pattern.test(filePath));
}

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Reads the file named `fileName` at any depth below `directory`. */
export function readFileByName(directory: string, fileName: string): string {
  const filePath = listFiles(directory, /./).find(
    candidate => path.basename(candidate) === fileName,
  );
  if (!filePath) {
    throw new Error(`${directory} has no file named ${fileName}`);
  }
  return readText(filePath);
}

/** Returns the first capture group of each match. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

export function listMissing(expected: string[], actual: string[]): string[] {
  return [...new Set(expected)].filter(value => !actual.includes(value));
}
