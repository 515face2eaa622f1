import { advanceTime, createDrivingHarness, createHarness } from '@test/support/storeHarness';

test('repeated taps send the character again', async () => {
  const app = await createDrivingHarness('remote');

  app.pressButton('forward');
  app.pressButton('forward');

  expect(app.getWrittenChars()).toBe('ww');
});

test('the haptic pulse follows the write', async () => {
  const app = await createDrivingHarness('remote');
  const pulseCountsAtWrite: number[] = [];
  app.services.roverLink.onWrite(() => pulseCountsAtWrite.push(app.services.haptics.pulseCount));

  app.pressButton('forward');

  expect([pulseCountsAtWrite, app.services.haptics.pulseCount]).toEqual([[0], 1]);
});

test.each([
  ['forward', 299, ''],
  ['forward', 300, 'w'],
  ['stop', 0, 'x'],
] as const)('%s, %d ms after entering Remote, writes %j', async (command, delayMs, expected) => {
  const app = createHarness();
  await app.connect();
  app.drive.getState().enterMode('remote');
  await advanceTime(delayMs);

  app.pressButton(command);

  expect(app.getWrittenChars()).toBe(expected);
});

test('a release sends nothing by default', async () => {
  const app = await createDrivingHarness('remote');

  app.pressButton('forward');
  app.releaseButton('forward');

  expect(app.getWrittenChars()).toBe('w');
});

describe('Hold to drive', () => {
  const createHoldHarness = () => createDrivingHarness('remote', { isHoldEnabled: true });

  test('releasing a button that another one has superseded sends nothing', async () => {
    const app = await createHoldHarness();
    app.pressButton('forward');
    app.pressButton('left');

    app.releaseButton('forward');

    expect(app.getWrittenChars()).toBe('wa');
  });

  test('releasing the later of two held buttons sends Stop', async () => {
    const app = await createHoldHarness();
    app.pressButton('forward');
    app.pressButton('left');

    app.releaseButton('left');

    expect(app.getWrittenChars()).toBe('wax');
  });

  test('a release after STOP sends no second Stop', async () => {
    const app = await createHoldHarness();
    app.pressButton('forward');
    app.buttons.getState().pressHeaderStop();

    app.releaseButton('forward');

    expect(app.getWrittenChars()).toBe('wx');
  });

  test('releasing the Stop button sends no second Stop', async () => {
    const app = await createHoldHarness();

    app.pressButton('stop');
    app.releaseButton('stop');

    expect(app.getWrittenChars()).toBe('x');
  });
});
