import { fireEvent, screen } from 'expo-router/testing-library';

import {
  connectRover,
  getButton,
  PORTRAIT,
  renderApp,
  renderConnectedScreen,
  tapButton,
} from '@test/support/renderApp';
import { cancelTouch, releaseTouch, tapTouchButton, touchDown } from '@test/support/touch';

function activateWithScreenReader(label: string) {
  fireEvent(getButton(label), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
}

test.each([
  ['Forward', 'w'],
  ['Backward', 's'],
  ['Left', 'a'],
  ['Right', 'd'],
  ['Stop', 'x'],
])('%s shows %s and sends it on touch-down', async (label, char) => {
  const app = await renderConnectedScreen('Remote');

  touchDown(label);

  expect(getButton(label)).toHaveTextContent(`${label}${char}`);
  expect(app.getWrittenChars()).toBe(char);
});

test('STOP works while another finger holds a button', async () => {
  const app = await renderConnectedScreen('Remote');
  touchDown('Forward');

  touchDown('STOP');

  expect(app.getWrittenChars()).toBe('wx');
});

test('a screen reader can activate a drive button and STOP', async () => {
  const app = await renderConnectedScreen('Remote');

  activateWithScreenReader('Forward');
  activateWithScreenReader('STOP');

  expect(app.getWrittenChars()).toBe('wx');
});

test('a double tap on the Remote tile moves nothing', async () => {
  const app = await renderApp();
  await connectRover();

  await tapButton('Remote');
  tapTouchButton('Left');

  expect(app.getWrittenChars()).toBe('');
});

test('the scene shows the last command', async () => {
  await renderConnectedScreen('Remote');

  tapTouchButton('Left');

  expect(screen.getByRole('img', { name: 'Current command: Left' })).toBeOnTheScreen();
});

describe('with Hold to drive', () => {
  async function renderHoldApp() {
    const app = await renderConnectedScreen('Remote');
    app.stores.settings.setState({ isHoldEnabled: true });
    return app;
  }

  test.each([
    ['a release', () => releaseTouch('Forward')],
    ['a cancelled touch', () => cancelTouch('Forward')],
    ['a rotation', (app) => app.setViewport(PORTRAIT)],
  ])('%s sends one Stop', async (_name, endTouch) => {
    const app = await renderHoldApp();
    touchDown('Forward');

    endTouch(app);

    expect(app.getWrittenChars()).toBe('wx');
  });

  test('an activation by a screen reader is a tap, which a rotation does not end', async () => {
    const app = await renderHoldApp();

    activateWithScreenReader('Forward');
    app.setViewport(PORTRAIT);

    expect(app.getWrittenChars()).toBe('w');
  });
});
