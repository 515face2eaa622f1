import { CHAR_MAP_PRESETS, DEFAULT_CHAR_MAP, formatCharMap, getInsertedText } from './charMap';

test('the default characters are w, s, a, d and x', () => {
  expect(formatCharMap(DEFAULT_CHAR_MAP)).toBe('wsadx');
});

test('the presets are the four common conventions', () => {
  expect(CHAR_MAP_PRESETS.map(formatCharMap)).toEqual(['FBLRS', 'fblrs', 'WSADX', '12340']);
});

test.each([
  ['typed after the character', 'w', 'wq', 'q'],
  ['typed before the character', 'w', 'qw', 'q'],
  ['typed over the selection', 'w', 'q', 'q'],
  ['the same character typed again', 'w', 'ww', 'w'],
  ['typed after an emoji', '🚗', '🚗q', 'q'],
  ['an emoji typed after the character', 'w', 'w🚗', '🚗'],
  ['typed into an empty field', '', 'q', 'q'],
  ['deleted', 'w', '', ''],
  ['pasted over the selection', 'w', 'abc', 'abc'],
])('getInsertedText: %s', (_name, previousText, editedText, expected) => {
  expect(getInsertedText(previousText, editedText)).toBe(expected);
});
