/** What a phone has and the browser preview lacks: insets, a keyboard and a font scale. */
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, ScrollView, StatusBar } from 'react-native';

import { getAllTexts, isInScrollView, SCREEN_LABELS } from '@test/support/elements';
import {
  advanceTime,
  getButton,
  LANDSCAPE,
  openScreen,
  PORTRAIT,
  renderApp,
  typeChar,
} from '@test/support/renderApp';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaInsets: () => ({ top: 24, bottom: 48, left: 30, right: 10 }),
}));

const ALL_SCREENS = [null, ...SCREEN_LABELS];

async function renderScreen(label: string | null, viewport = LANDSCAPE) {
  await renderApp({ viewport });
  if (label) await openScreen(label);
}

function emitLayout(testId: string, y: number) {
  fireEvent(screen.getByTestId(testId), 'layout', {
    nativeEvent: { layout: { x: 0, y, width: 300, height: 100 } },
  });
}

async function emitKeyboardEvent(eventName: 'keyboardDidShow' | 'keyboardDidHide') {
  act(() => {
    DeviceEventEmitter.emit(eventName, {
      endCoordinates: { screenX: 0, screenY: 170, width: 844, height: 220 },
    });
  });
  await advanceTime(0);
}

test.each(ALL_SCREENS)(
  'the screen opened by %j applies the insets on all four edges',
  async (label) => {
    await renderScreen(label);

    expect(screen.getByTestId('screen')).toHaveStyle({
      paddingTop: 36,
      paddingBottom: 60,
      paddingLeft: 46,
      paddingRight: 26,
    });
  },
);

test.each([
  [LANDSCAPE, true],
  [PORTRAIT, false],
])('at %j the status bar is hidden: %s', async (viewport, isHidden) => {
  await renderScreen(null, viewport);

  expect(screen.UNSAFE_getByType(StatusBar).props.hidden).toBe(isHidden);
});

test('no drive button is inside a ScrollView, which would cancel its touch', async () => {
  await renderScreen('Remote');

  const labels = ['STOP', 'Forward', 'Backward', 'Left', 'Right', 'Stop'];

  expect(labels.filter((label) => isInScrollView(getButton(label)))).toEqual([]);
});

describe('at 200% font scale', () => {
  const viewport = { ...PORTRAIT, fontScale: 2 };

  test.each(ALL_SCREENS)(
    'each text on the screen opened by %j either scrolls or has a scale limit',
    async (label) => {
      await renderScreen(label, viewport);

      const unboundedTexts = getAllTexts().filter(
        (text) => !isInScrollView(text) && !text.props.maxFontSizeMultiplier,
      );

      expect(unboundedTexts.map((text) => text.props.children)).toEqual([]);
    },
  );

  test("Home's tiles become full-width rows", async () => {
    await renderScreen(null, viewport);

    expect(getButton('Configuration')).toHaveStyle({ flexDirection: 'row' });
  });
});

describe('the keyboard over Configuration in landscape', () => {
  beforeEach(() => renderScreen('Configuration'));

  test('opens no full-screen editor', () => {
    expect(screen.getByLabelText('Left')).toHaveProp('disableFullscreenUI', true);
  });

  test('leaves the remaining height to the field and its error', async () => {
    await emitKeyboardEvent('keyboardDidShow');
    typeChar('Left', 'w');

    expect(screen.getByText('Already used by Forward')).toBeOnTheScreen();
    expect(screen.queryByText('Configuration')).toBeNull();
    expect(screen.queryByText('Save')).toBeNull();
  });

  test('scrolls the focused field to the top', async () => {
    emitLayout('char-fields', 110);
    emitLayout('char-field-left', 0);
    fireEvent(screen.getByLabelText('Left'), 'focus');

    await emitKeyboardEvent('keyboardDidShow');
    emitLayout('configuration-form', 0);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 106 });
  });

  test('shows Save again after it closes', async () => {
    await emitKeyboardEvent('keyboardDidShow');

    await emitKeyboardEvent('keyboardDidHide');

    expect(getButton('Save')).toBeOnTheScreen();
  });
});
