import { appendReplyText, EMPTY_REPLY_LOG } from './replyLog';

function getLinesAfter(reads: string[]) {
  const log = reads.reduce(
    (previous, text) => appendReplyText(previous, text, new Date()),
    EMPTY_REPLY_LOG,
  );
  return log.lines.map((line) => line.text);
}

test.each(['\r', '\n', '\r\n'])('%j ends a line', (lineEnding) => {
  expect(getLinesAfter([`a${lineEnding}b${lineEnding}`])).toEqual(['a', 'b']);
});

test('a CRLF that is split across two reads ends one line', () => {
  expect(getLinesAfter(['a\r', '\nb\r\n'])).toEqual(['a', 'b']);
});

test('text without a line ending appears at once', () => {
  expect(getLinesAfter(['going'])).toEqual(['going']);
});

test('the next read continues an unfinished line', () => {
  expect(getLinesAfter(['going', ' forward\n'])).toEqual(['going forward']);
});

test('a continued line keeps the time of its first read', () => {
  const log = appendReplyText(EMPTY_REPLY_LOG, 'a', new Date(1000));

  expect(appendReplyText(log, 'b', new Date(2000)).lines[0].receivedAt).toEqual(new Date(1000));
});

test('a line is cut at 200 characters', () => {
  expect(getLinesAfter([`${'a'.repeat(500)}\nb`])).toEqual(['a'.repeat(200), 'b']);
});

test('text after a full line without a line ending starts a new line', () => {
  expect(getLinesAfter(['a'.repeat(200), 'b'])).toEqual(['a'.repeat(200), 'b']);
});

test('only the last 200 lines are kept', () => {
  const lines = getLinesAfter(Array.from({ length: 250 }, (_, index) => `${index}\n`));

  expect([lines.length, lines[0], lines[199]]).toEqual([200, '50', '249']);
});

test.each(['\xf8\x80', '\ufffd\ufffd', '\x00\x1b'])('the bytes %j get placeholders', (text) => {
  expect(getLinesAfter([text])).toEqual(['��']);
});

test('a tab shows as a space', () => {
  expect(getLinesAfter(['a\tb'])).toEqual(['a b']);
});
