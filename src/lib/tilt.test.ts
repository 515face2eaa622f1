import { advanceTiltHold, convertAndroidReading, getTiltAngles, getTiltCommand } from './tilt';

test('computes pitch and roll in degrees', () => {
  const { pitch, roll } = getTiltAngles({ x: 0.2588, y: -0.5, z: 0.8264 });

  expect([pitch, roll]).toEqual([expect.closeTo(-30, 1), expect.closeTo(15, 1)]);
});

test.each([
  [0, 0, 'stop'],
  [15, 0, 'stop'],
  [-15, -15, 'stop'],
  [0, 15, 'stop'],
  [-15.1, 0, 'forward'],
  [15.1, 0, 'backward'],
  [0, -15.1, 'left'],
  [0, 15.1, 'right'],
  [-20, 30, 'right'],
  [-30, 20, 'forward'],
  [-25, 25, 'forward'],
  [25, -25, 'backward'],
])('pitch %d° and roll %d° give %s', (pitch, roll, command) => {
  expect(getTiltCommand({ pitch, roll })).toBe(command);
});

test.each([
  [0, 'top', 0, -0.5, 'forward'],
  [0, 'bottom', 0, 0.5, 'backward'],
  [0, 'left', 0.5, 0, 'left'],
  [0, 'right', -0.5, 0, 'right'],
  [90, 'top', -0.5, 0, 'forward'],
  [90, 'bottom', 0.5, 0, 'backward'],
  [90, 'left', 0, -0.5, 'left'],
  [90, 'right', 0, 0.5, 'right'],
  [180, 'top', 0, 0.5, 'forward'],
  [180, 'bottom', 0, -0.5, 'backward'],
  [180, 'left', -0.5, 0, 'left'],
  [180, 'right', 0.5, 0, 'right'],
  [270, 'top', 0.5, 0, 'forward'],
  [270, 'bottom', -0.5, 0, 'backward'],
  [270, 'left', 0, 0.5, 'left'],
  [270, 'right', 0, -0.5, 'right'],
] as const)(
  'at rotation %d°, the %s edge down (raw %d, %d) gives %s',
  (rotation, _edge, x, y, command) => {
    const reading = convertAndroidReading({ x, y, z: 0.866 }, rotation);

    expect(getTiltCommand(getTiltAngles(reading))).toBe(command);
  },
);

test('one reading does not change the current command', () => {
  expect(advanceTiltHold({ current: 'stop', candidate: 'stop' }, 'left').current).toBe('stop');
});

test('a second consecutive reading changes the current command', () => {
  expect(advanceTiltHold({ current: 'stop', candidate: 'left' }, 'left').current).toBe('left');
});

test('a different reading restarts the hold', () => {
  expect(advanceTiltHold({ current: 'stop', candidate: 'left' }, 'right')).toEqual({
    current: 'stop',
    candidate: 'right',
  });
});
