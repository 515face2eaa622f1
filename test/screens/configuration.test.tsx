import { fireEvent, screen, within } from 'expo-router/testing-library';

import { formatCharMap } from '@/lib/charMap';
import { getButton, openScreen, renderApp, tapButton, typeChar } from '@test/support/renderApp';

const FIELD_LABELS = ['Forward', 'Backward', 'Left', 'Right', 'Stop'];

async function renderConfiguration() {
  const app = await renderApp();
  await openScreen('Configuration');
  return { ...app, getSavedChars: () => formatCharMap(app.stores.settings.getState().charMap) };
}

function getFieldChars() {
  return FIELD_LABELS.map((label) => screen.getByLabelText(label).props.value).join('');
}

function getSwitch(label: string) {
  return screen.getByRole('switch', { name: new RegExp(`^${label}`) });
}

test('states that the values reset on restart', async () => {
  await renderConfiguration();

  expect(screen.getByText('These values reset when the app restarts.')).toBeOnTheScreen();
});

test('the keyboard does not capitalise, correct or suggest', async () => {
  await renderConfiguration();

  expect(screen.getByLabelText('Forward').props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
    keyboardType: 'visible-password',
  });
});

test('typing into a filled field replaces its character', async () => {
  await renderConfiguration();

  typeChar('Forward', 'wF');

  expect(getFieldChars()).toBe('Fsadx');
});

test('a duplicate error stands under the edited field', async () => {
  await renderConfiguration();

  typeChar('Forward', 'a');

  const field = within(screen.getByTestId('char-field-forward'));
  expect(field.getByText('Already used by Left')).toBeOnTheScreen();
});

test('an empty field blocks Save', async () => {
  await renderConfiguration();

  typeChar('Stop', '');

  expect(getButton('Save')).toBeDisabled();
});

test.each(['FBLRS', 'fblrs', 'WSADX', '12340'])(
  'the preset %s takes one tap and Save',
  async (preset) => {
    const app = await renderConfiguration();

    await tapButton(preset);
    await tapButton('Save');

    expect(app.getSavedChars()).toBe(preset);
  },
);

test('a preset changes the form only, and marks it as unsaved', async () => {
  const app = await renderConfiguration();

  await tapButton('FBLRS');

  expect([getFieldChars(), app.getSavedChars()]).toEqual(['FBLRS', 'wsadx']);
  expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
});

test('Save shows "Saved" and removes the unsaved mark', async () => {
  await renderConfiguration();
  await tapButton('FBLRS');

  await tapButton('Save');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(screen.queryByText('Unsaved changes')).toBeNull();
});

test('Restore defaults changes the form only', async () => {
  const app = await renderConfiguration();
  await tapButton('FBLRS');
  await tapButton('Save');

  await tapButton('Restore defaults');

  expect([getFieldChars(), app.getSavedChars()]).toEqual(['wsadx', 'FBLRS']);
});

test('Undo returns to the saved characters', async () => {
  await renderConfiguration();
  await tapButton('FBLRS');
  await tapButton('Save');
  typeChar('Left', '');

  await tapButton('Undo');

  expect(getFieldChars()).toBe('FBLRS');
});

test('leaving keeps an unsaved edit, and Home marks it', async () => {
  await renderConfiguration();
  typeChar('Stop', 'q');

  await tapButton('Back');
  await tapButton('Unsaved');

  expect(getFieldChars()).toBe('wsadq');
});

test.each([
  ['Hold to drive', 'isHoldEnabled'],
  ['Repeat while moving', 'isRepeatEnabled'],
])('%s applies on Save', async (label, settingName) => {
  const app = await renderConfiguration();

  fireEvent.press(getSwitch(label));
  expect(getSwitch(label)).toBeChecked();
  expect(app.stores.settings.getState()[settingName]).toBe(false);

  await tapButton('Save');
  expect(app.stores.settings.getState()[settingName]).toBe(true);
});

test('Help lists the saved characters', async () => {
  await renderConfiguration();
  await tapButton('FBLRS');
  await tapButton('Save');
  await tapButton('Back');

  await openScreen('Help');

  expect(screen.getByTestId('current-char-backward')).toHaveTextContent('BackwardB');
});
