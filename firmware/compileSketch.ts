/** Compiles the example sketch with Debian's gcc-avr, avr-libc, arduino-core-avr and arduino-builder. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SKETCH_NAME = 'trundle_rover.ino';

export function readSketchSource(): string {
  return readFileSync(path.join(__dirname, 'trundle_rover', SKETCH_NAME), 'utf8');
}

/** Returns the flash image for an Arduino Uno. */
export function compileSketch(source: string): Uint8Array {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'trundle-sketch-'));
  const sketchPath = path.join(workDirectory, 'sketch', SKETCH_NAME);
  const buildDirectory = path.join(workDirectory, 'build');
  const elfPath = path.join(buildDirectory, `${SKETCH_NAME}.elf`);
  const imagePath = path.join(buildDirectory, 'flash.bin');

  try {
    mkdirSync(path.dirname(sketchPath));
    mkdirSync(buildDirectory);
    writeFileSync(sketchPath, source);
    execFileSync('arduino-builder', [
      '-compile',
      '-hardware=/usr/share/arduino/hardware',
      '-hardware=/usr/share/arduino-builder',
      '-tools=/usr/bin',
      '-fqbn=arduino:avr:uno',
      // Debian's Arduino core does not compile without this definition.
      '-prefs=compiler.cpp.extra_flags=-DDECIMAL_DIG=__DECIMAL_DIG__',
      `-build-path=${buildDirectory}`,
      sketchPath,
    ]);
    execFileSync('avr-objcopy', ['-O', 'binary', '-R', '.eeprom', elfPath, imagePath]);
    return readFileSync(imagePath);
  } finally {
    rmSync(workDirectory, { recursive: true });
  }
}
