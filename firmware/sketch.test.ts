import { RAW_READINGS } from '@dev/FakeAccelerometer';
import type { Command, Mode } from '@/lib/commands';
import { advanceTime, createHarness, type Harness } from '@test/support/storeHarness';

import { compileSketch, readSketchSource } from './compileSketch';
import { EmulatedRover } from './EmulatedRover';

const MOTORS_OFF = '0000';
const MOTORS_FORWARD = '1010';
/** Time for one byte and its reply line at 9600 baud. */
const ROUND_TRIP_MS = 25;

const READINGS_BY_COMMAND = {
  forward: RAW_READINGS.topEdgeDown,
  backward: RAW_READINGS.bottomEdgeDown,
  left: RAW_READINGS.leftEdgeDown,
  right: RAW_READINGS.rightEdgeDown,
  stop: RAW_READINGS.flat,
};

const defaultImage = compileSketch(readSketchSource());
const timeoutImage = compileSketch(
  readSketchSource().replace(
    'IS_COMMAND_TIMEOUT_ENABLED = false',
    'IS_COMMAND_TIMEOUT_ENABLED = true',
  ),
);

async function startRover({
  mode = 'remote' as Mode,
  image = defaultImage,
  isStatePinWired = true,
  isRepeatEnabled = false,
} = {}) {
  const rover = new EmulatedRover(image, isStatePinWired);
  const app = createHarness({ roverLink: rover });
  app.settings.setState({ isRepeatEnabled });
  await app.connect();
  await app.enterMode(mode);
  if (mode === 'tilt') await app.startTilt();

  async function giveCommand(command: Command) {
    if (mode === 'remote') app.pressButton(command);
    if (mode === 'voice') await app.playSpeech([{ final: [command] }]);
    if (mode === 'tilt') await app.emitReadings(READINGS_BY_COMMAND[command]);
    await advanceTime(ROUND_TRIP_MS);
  }

  const getReplies = () => app.monitor.getState().lines.map((line) => line.text);
  return { app, rover, giveCommand, getReplies };
}

describe.each<Mode>(['remote', 'voice', 'tilt'])('from %s', (mode) => {
  test.each<[Command, string]>([
    ['forward', '1010'],
    ['backward', '0101'],
    ['left', '0110'],
    ['right', '1001'],
  ])('%s sets the motor pins to %s', async (command, motorPins) => {
    const { rover, giveCommand } = await startRover({ mode });

    await giveCommand(command);

    expect(rover.getMotorPins()).toBe(motorPins);
  });

  test('stop clears the motor pins', async () => {
    const { rover, giveCommand } = await startRover({ mode });
    await giveCommand('forward');

    await giveCommand('stop');

    expect(rover.getMotorPins()).toBe(MOTORS_OFF);
  });

  test.each<[string, (app: Harness) => void]>([
    ['leaving the screen', (app) => app.drive.getState().leaveMode()],
    ['the background', (app) => app.services.appLifecycle.setForeground(false)],
    ['STOP', (app) => app.buttons.getState().pressHeaderStop()],
  ])('%s stops the motors', async (_name, trigger) => {
    const { app, rover, giveCommand } = await startRover({ mode });
    await giveCommand('forward');

    trigger(app);
    await advanceTime(ROUND_TRIP_MS);

    expect(rover.getMotorPins()).toBe(MOTORS_OFF);
  });
});

test('the serial port runs at 9600 baud, within the 2% that a UART tolerates', async () => {
  const { rover } = await startRover();

  expect(Math.abs(rover.getBaudRate() / 9600 - 1)).toBeLessThan(0.02);
});

test('each change of command gets one reply line', async () => {
  const { giveCommand, getReplies } = await startRover();

  for (const command of [
    'forward',
    'forward',
    'backward',
    'left',
    'right',
    'stop',
    'stop',
  ] as const) {
    await giveCommand(command);
  }

  expect(getReplies()).toEqual([
    'going forward',
    'going backward',
    'turning left',
    'turning right',
    'stopped',
  ]);
});

test('unknown bytes change nothing and get no reply', async () => {
  const { rover, giveCommand, getReplies } = await startRover();
  await giveCommand('forward');

  for (const char of 'S\r\n\0\xff') await rover.write(char);
  await advanceTime(ROUND_TRIP_MS);

  expect([rover.getMotorPins(), getReplies()]).toEqual([MOTORS_FORWARD, ['going forward']]);
});

describe('STATE pin', () => {
  test('the motors stop when it drops', async () => {
    const { rover, giveCommand } = await startRover();
    await giveCommand('forward');

    rover.dropConnection();
    await advanceTime(2);

    expect(rover.getMotorPins()).toBe(MOTORS_OFF);
  });

  test('a byte that arrives while it is low moves nothing', async () => {
    const { rover } = await startRover();
    rover.dropConnection();

    await rover.write('w');
    await advanceTime(ROUND_TRIP_MS);

    expect(rover.getMotorPins()).toBe(MOTORS_OFF);
  });

  test('the rover drives when it is not wired', async () => {
    const { rover, giveCommand } = await startRover({ isStatePinWired: false });

    await giveCommand('forward');

    expect(rover.getMotorPins()).toBe(MOTORS_FORWARD);
  });

  test('when it is not wired, the Stop on reconnecting ends the movement', async () => {
    const { app, rover, giveCommand } = await startRover({ isStatePinWired: false });
    await giveCommand('forward');
    rover.dropConnection();
    await advanceTime(ROUND_TRIP_MS);
    const motorPinsWhileLost = rover.getMotorPins();

    await app.reconnect();

    expect([motorPinsWhileLost, rover.getMotorPins()]).toEqual([MOTORS_FORWARD, MOTORS_OFF]);
  });
});

describe('command timeout', () => {
  test('is off by default', async () => {
    const { rover, giveCommand } = await startRover();
    await giveCommand('forward');

    await advanceTime(1000);

    expect(rover.getMotorPins()).toBe(MOTORS_FORWARD);
  });

  test.each([
    [490, MOTORS_FORWARD],
    [510, MOTORS_OFF],
  ])('without Repeat, the pins %d ms after Forward are %s', async (elapsedMs, motorPins) => {
    const { app, rover } = await startRover({ image: timeoutImage });

    app.pressButton('forward');
    await advanceTime(elapsedMs);

    expect(rover.getMotorPins()).toBe(motorPins);
  });

  test('with Repeat, the rover drives for 3 s without stopping', async () => {
    const { rover, giveCommand, getReplies } = await startRover({
      image: timeoutImage,
      isRepeatEnabled: true,
    });

    await giveCommand('forward');
    await advanceTime(3000);

    expect([rover.getMotorPins(), getReplies()]).toEqual([MOTORS_FORWARD, ['going forward']]);
  });

  test('with Repeat, it stops a rover that has lost its link and has no STATE wire', async () => {
    const { rover, giveCommand } = await startRover({
      image: timeoutImage,
      isRepeatEnabled: true,
      isStatePinWired: false,
    });
    await giveCommand('forward');

    rover.dropConnection();
    await advanceTime(510);

    expect(rover.getMotorPins()).toBe(MOTORS_OFF);
  });
});
