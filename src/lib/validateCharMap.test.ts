import { DEFAULT_CHAR_MAP } from './charMap';
import { COMMANDS } from './commands';
import { validateCharMap } from './validateCharMap';

test.each(['!', '~', "'", '"', '0', '#', 'W'])('accepts %s', (char) => {
  expect(validateCharMap({ ...DEFAULT_CHAR_MAP, stop: char }, COMMANDS)).toEqual({});
});

test.each([
  ['', 'Enter a character'],
  [' ', 'A space can’t be used'],
  ['\u00a0', 'A space can’t be used'],
  ['q ', 'A space can’t be used'],
  ['’', 'Curly quote: use \' or "'],
  ['“', 'Curly quote: use \' or "'],
  ['é', 'An accent can’t be used'],
  ['e\u0301', 'An accent can’t be used'],
  ['🚗', 'An emoji can’t be used'],
  ['🇬🇧', 'An emoji can’t be used'],
  ['1️⃣', 'An emoji can’t be used'],
  ['ab', 'Use only one character'],
  ['ж', 'Use an ASCII character'],
  ['ｗ', 'Use an ASCII character'],
  ['\x7f', 'Use an ASCII character'],
])('rejects %j with "%s"', (text, error) => {
  expect(validateCharMap({ ...DEFAULT_CHAR_MAP, stop: text }, COMMANDS)).toEqual({ stop: error });
});

test('reports a duplicate on the command that was edited last', () => {
  const errors = validateCharMap({ ...DEFAULT_CHAR_MAP, forward: 'a' }, [
    'backward',
    'left',
    'right',
    'stop',
    'forward',
  ]);

  expect(errors).toEqual({ forward: 'Already used by Left' });
});

test('does not report two empty fields as duplicates', () => {
  expect(validateCharMap({ ...DEFAULT_CHAR_MAP, left: '', right: '' }, COMMANDS)).toEqual({
    left: 'Enter a character',
    right: 'Enter a character',
  });
});
