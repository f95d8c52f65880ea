/** Exports the Android and iOS bundles, and checks what they hold and how large they are. */
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { check } from './check';
import { PROJECT_ROOT, runExpoTool } from './expoTools';
import { temporaryFolder } from './temporaryFolder';

type Platform = 'android' | 'ios';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

const MAX_BYTECODE_BYTES = 3_200_000;

/** React Native ships its Hermes compiler for macOS, Windows and x64 Linux. */
const canCompile = process.platform !== 'linux' || process.arch === 'x64';
const output = temporaryFolder();

function exportBundles(): void {
  const args = ['export', '-p', 'android', '-p', 'ios', '--source-maps', '--output-dir', output];
  runExpoTool('cli', canCompile ? args : [...args, '--no-bytecode'], PROJECT_ROOT);
}

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function bundleOf(platform: Platform): string {
  const { fileMetadata } = readJson(join(output, 'metadata.json')) as ExportMetadata;
  return join(output, fileMetadata[platform].bundle);
}

function isOurTooling(source: string): boolean {
  if (source.includes('/node_modules/')) return false;
  return /^\/(dev|test|e2e|bench)\//.test(source) || source.includes('/__tests__/');
}

function checkContent(platform: Platform): void {
  const { sources } = readJson(`${bundleOf(platform)}.map`) as { sources: string[] };
  const tooling = sources.filter(isOurTooling);

  // If paths stopped starting at the project's root, the search for tooling would find nothing.
  check(`${platform}: the source map lists /index.ts`, sources.includes('/index.ts'));
  check(`${platform}: no development or test code ships`, tooling.length === 0);
  for (const source of tooling) console.log(`        ${source}`);
}

function checkSize(platform: Platform): void {
  const { size } = statSync(bundleOf(platform));
  const inBytes = (count: number) => `${count.toLocaleString('en')} bytes`;

  check(
    `${platform}: the bytecode takes ${inBytes(size)}, and may take ${inBytes(MAX_BYTECODE_BYTES)}`,
    size <= MAX_BYTECODE_BYTES,
  );
}

console.log('Exporting the bundles…');
exportBundles();
for (const platform of ['android', 'ios'] as const) {
  checkContent(platform);
  if (canCompile) checkSize(platform);
}
if (!canCompile) console.log('Size was not checked: Hermes has no compiler for this machine.');
