import { isHiddenFromAccessibility, screen } from 'expo-router/testing-library';

import { hasAncestor, SCREEN_LABELS } from '@test/support/elements';
import {
  connectRover,
  openScreen,
  renderApp,
  renderConnectedScreen,
  tapButton,
  typeChar,
} from '@test/support/renderApp';

function isAnnounced(text: string) {
  return hasAncestor(
    screen.getByText(text),
    (ancestor) => ancestor.props['aria-live'] === 'polite',
  );
}

function getControls() {
  return screen.UNSAFE_root.findAll(
    (element) =>
      typeof element.type === 'string' &&
      (element.props.onClick || element.props.accessibilityActions) &&
      !isHiddenFromAccessibility(element),
  );
}

test.each([null, ...SCREEN_LABELS])(
  'every control on the screen opened by %j has a role and a name',
  async (label) => {
    await renderApp();
    if (label) await openScreen(label);

    const namedControls = screen.getAllByRole(/^(button|tab|switch)$/, { name: /\w/ });

    expect(getControls()).toHaveLength(namedControls.length);
  },
);

test('a connection is announced', async () => {
  await renderApp();

  await connectRover();

  expect(isAnnounced('Connected')).toBe(true);
});

test.each(['Connection lost', 'Disconnected', 'Not connected – tap Connect'])(
  'after a loss, "%s" is announced',
  async (text) => {
    const app = await renderConnectedScreen('Remote');

    app.dropConnection();

    expect(isAnnounced(text)).toBe(true);
  },
);

test('Monitor announces the hint after a loss', async () => {
  const app = await renderConnectedScreen('Monitor');

  app.dropConnection();

  expect(isAnnounced('Not connected – tap Connect')).toBe(true);
});

test('a validation error is announced', async () => {
  await renderApp();
  await openScreen('Configuration');

  typeChar('Left', 'w');

  expect(isAnnounced('Already used by Forward')).toBe(true);
});

test('a voice result is announced', async () => {
  const app = await renderConnectedScreen('Voice');

  await app.playSpeech([{ final: ['go left'] }]);

  expect(isAnnounced('“go left”')).toBe(true);
});

test('nothing is announced into the open microphone', async () => {
  await renderConnectedScreen('Voice');

  await tapButton('Command');

  expect(isAnnounced('Listening…')).toBe(false);
});
