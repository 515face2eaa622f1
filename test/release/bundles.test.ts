import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './expoCli';

const MAX_BYTECODE_BYTE_COUNT = 4_000_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'trundle-export-'));

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function getBundlePath(platform: string) {
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

function getSourcePaths(platform: string): string[] {
  return readJson(`${getBundlePath(platform)}.map`).sources;
}

beforeAll(() => {
  runExpo([
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test('contains the Bluetooth adapter', () => {
    expect(getSourcePaths(platform)).toContain('/src/services/native/roverLink.ts');
  });

  test('contains nothing from dev/ or test/', () => {
    expect(getSourcePaths(platform).filter((source) => /^\/(dev|test)\//.test(source))).toEqual([]);
  });
});

test('the Android bytecode is at most 4.0 MB', () => {
  expect(statSync(getBundlePath('android')).size).toBeLessThanOrEqual(MAX_BYTECODE_BYTE_COUNT);
});
