// Compiles native/engine to build/wasm/engine.wasm, unless that is up to date.

import type { Tree } from '@yowasp/clang';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';

const ENGINE_DIRECTORY = new URL('../../native/engine/', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../../build/wasm/', import.meta.url);
const WASM_FILE = new URL('engine.wasm', OUTPUT_DIRECTORY);
const INPUT_HASH_FILE = new URL('engine.sha256', OUTPUT_DIRECTORY);

const COMPILER_ARGUMENTS = [
  '-std=c++20',
  '-O2',
  '-Wall',
  '-Wextra',
  '-Werror',
  '-fno-exceptions',
  '-mexec-model=reactor',
  '-Wl,--strip-debug',
  '-I.',
  'unity.cpp',
  '-o',
  'engine.wasm',
];

function readEngineSources(): Record<string, string> {
  const names = readdirSync(ENGINE_DIRECTORY).filter(name =>
    /\.(h|cpp)$/.test(name),
  );
  return Object.fromEntries(
    names
      .sort()
      .map(name => [
        name,
        readFileSync(new URL(name, ENGINE_DIRECTORY), 'utf8'),
      ]),
  );
}

/** One translation unit compiles several times faster than one per source. */
function createUnitySource(engineFileNames: string[]): string {
  const includes = engineFileNames
    .filter(name => name.endsWith('.cpp'))
    .map(name => `#include "engine/${name}"\n`);
  const exportsFile = new URL('engineExports.cpp', import.meta.url);
  return includes.join('') + readFileSync(exportsFile, 'utf8');
}

async function compileEngine(sourceTree: Tree): Promise<Uint8Array> {
  const { commands, runLLVM } = await import('@yowasp/clang');
  // A call without arguments loads the toolchain, here without progress output.
  await runLLVM(undefined, {}, { fetchProgress: () => {} });
  try {
    const output = await commands['clang++'](COMPILER_ARGUMENTS, sourceTree);
    return output?.['engine.wasm'] as Uint8Array;
  } catch (error) {
    // The compiler has printed its diagnostics. Its error object holds every source file.
    throw new Error(`clang++ failed: ${(error as Error).message}`);
  }
}

const engine = readEngineSources();
const files = { engine, 'unity.cpp': createUnitySource(Object.keys(engine)) };
const inputHash = createHash('sha256')
  .update(JSON.stringify([COMPILER_ARGUMENTS, files]))
  .digest('hex');
const isUpToDate =
  existsSync(WASM_FILE) &&
  existsSync(INPUT_HASH_FILE) &&
  readFileSync(INPUT_HASH_FILE, 'utf8') === inputHash;

if (!isUpToDate) {
  console.log('Compiling the audio engine to WebAssembly...');
  const wasm = await compileEngine(files);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(WASM_FILE, wasm);
  writeFileSync(INPUT_HASH_FILE, inputHash);
}
