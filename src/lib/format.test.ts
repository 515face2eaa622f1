import { formatAngle, formatTime } from './format';

test('formatTime pads each part to two digits', () => {
  expect(formatTime(new Date(2027, 0, 10, 9, 5, 7))).toBe('09:05:07');
});

test.each([
  [4.4, '+4°'],
  [-26.6, '-27°'],
  [-0.2, '0°'],
])('formatAngle(%d) is %s', (degrees, expected) => {
  expect(formatAngle(degrees)).toBe(expected);
});
