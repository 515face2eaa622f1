import { createToastStore } from './toast';

test.each([
  [2999, 'Saved'],
  [3000, undefined],
])('%d ms after it replaces another, the toast is %j', (elapsedMs, expected) => {
  const store = createToastStore();
  store.getState().showToast('Connected', 'success');
  jest.advanceTimersByTime(2000);

  store.getState().showToast('Saved', 'success');
  jest.advanceTimersByTime(elapsedMs);

  expect(store.getState().toast?.message).toBe(expected);
});
