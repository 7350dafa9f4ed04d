import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

export function resolveProjectPath(relativePath: string): string {
  return path.join(REPOSITORY_DIRECTORY, relativePath);
}

export function readProjectFile(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Searches `directory` recursively. All paths are relative to the repository. */
export function findProjectFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(resolveProjectPath(directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .map(filePath => path.posix.join(directory, ...filePath.split(path.sep)))
    .filter(filePath => pattern.test(filePath));
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
