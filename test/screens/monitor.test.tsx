import { fireEvent, screen } from 'expo-router/testing-library';

import { getButton, renderConnectedScreen, tapButton } from '@test/support/renderApp';

const BAUD_RATE_ADVICE = /use the same baud rate/;

function scrollList(offset: number) {
  fireEvent.scroll(screen.getByTestId('reply-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 800, height: 2000 },
      layoutMeasurement: { width: 800, height: 250 },
    },
  });
}

async function renderScrolledMonitor() {
  const app = await renderConnectedScreen('Monitor');
  app.emitData('first\n');
  scrollList(100);
  app.emitData('second\n');
}

test('without replies, it explains what appears and disables Clear', async () => {
  await renderConnectedScreen('Monitor');

  expect(screen.getByText('No replies yet')).toBeOnTheScreen();
  expect(getButton('Clear')).toBeDisabled();
});

test('it follows new lines', async () => {
  const app = await renderConnectedScreen('Monitor');

  app.emitData(`${'earlier\n'.repeat(300)}newest\n`);

  expect(screen.getByText('newest')).toBeOnTheScreen();
});

test('it holds its lines while scrolled up', async () => {
  await renderScrolledMonitor();

  expect(screen.getByText('first')).toBeOnTheScreen();
  expect(screen.queryByText('second')).toBeNull();
});

test.each([
  ['Latest', () => tapButton('Latest')],
  ['scrolling back down', () => scrollList(0)],
])('%s resumes following', async (_name, resume) => {
  await renderScrolledMonitor();

  await resume();

  expect(screen.getByText('second')).toBeOnTheScreen();
});

test('the bytes 0xF8 0x80 show as placeholders with the baud rate advice', async () => {
  const app = await renderConnectedScreen('Monitor');

  app.emitData('\xf8\x80');

  expect(screen.getByText('��')).toBeOnTheScreen();
  expect(screen.getByText(BAUD_RATE_ADVICE)).toBeOnTheScreen();
});

test('Clear removes the lines and the advice', async () => {
  const app = await renderConnectedScreen('Monitor');
  app.emitData('\xf8\x80');

  await tapButton('Clear');

  expect(screen.getByText('No replies yet')).toBeOnTheScreen();
  expect(screen.queryByText(BAUD_RATE_ADVICE)).toBeNull();
});

test('after a loss, the lines stay beside Reconnect', async () => {
  const app = await renderConnectedScreen('Monitor');
  app.emitData('low battery\n');

  app.dropConnection();

  expect(screen.getByText('low battery')).toBeOnTheScreen();
  expect(getButton('Reconnect')).toBeEnabled();
});
