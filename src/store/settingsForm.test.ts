import { formatCharMap } from '@/lib/charMap';
import { createHarness } from '@test/support/storeHarness';

test('an edit changes the draft only', () => {
  const app = createHarness();

  app.settingsForm.getState().editChar('stop', 'q');

  expect(app.settings.getState().charMap.stop).toBe('x');
});

test('an invalid draft is not saved', () => {
  const app = createHarness();
  app.settingsForm.getState().editChar('stop', '');

  app.settingsForm.getState().saveDraft();

  expect(formatCharMap(app.settings.getState().charMap)).toBe('wsadx');
});

test('editing the other field clears a duplicate error', () => {
  const app = createHarness();
  app.settingsForm.getState().editChar('forward', 'a');

  app.settingsForm.getState().editChar('left', 'w');

  expect(app.settingsForm.getState()).toMatchObject({ errors: {}, isValid: true });
});

test('typing the saved character again leaves nothing unsaved', () => {
  const app = createHarness();
  app.settingsForm.getState().editChar('stop', 'q');

  app.settingsForm.getState().editChar('stop', 'x');

  expect(app.settingsForm.getState().hasUnsavedChanges).toBe(false);
});

test('saved characters survive the background', () => {
  const app = createHarness();
  app.settingsForm.getState().editChar('stop', 'q');
  app.settingsForm.getState().saveDraft();

  app.services.appLifecycle.setForeground(false);
  app.services.appLifecycle.setForeground(true);

  expect(app.settings.getState().charMap.stop).toBe('q');
});
