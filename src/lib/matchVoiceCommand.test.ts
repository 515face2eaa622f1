import { matchVoiceAlternatives, matchVoiceCommand } from './matchVoiceCommand';

test.each([
  ['forward', 'forward'],
  ['front', 'forward'],
  ['ahead', 'forward'],
  ['forwards', 'forward'],
  ['foreword', 'forward'],
  ['backward', 'backward'],
  ['back', 'backward'],
  ['reverse', 'backward'],
  ['backwards', 'backward'],
  ['left', 'left'],
  ['right', 'right'],
  ['write', 'right'],
  ['rite', 'right'],
  ['stop', 'stop'],
  ['halt', 'stop'],
])('"%s" matches %s', (word, command) => {
  expect(matchVoiceCommand(word)).toBe(command);
});

test.each(['  LEFT  ', 'Left!', '“left”', 'go…left', 'hard-left', 'turn\nleft'])(
  'ignores case, spacing and punctuation in %j',
  (transcript) => {
    expect(matchVoiceCommand(transcript)).toBe('left');
  },
);

test('takes the first matching word', () => {
  expect(matchVoiceCommand('right no stop')).toBe('right');
});

test('prefers a command word to an earlier alternative spelling', () => {
  expect(matchVoiceCommand('write stop')).toBe('stop');
});

test.each(['', '...', 'background', 'bright', 'unstoppable', 'backé', 'constructor'])(
  '%j matches nothing',
  (transcript) => {
    expect(matchVoiceCommand(transcript)).toBeNull();
  },
);

test('a match in the best transcript takes precedence over a Stop alternative', () => {
  expect(matchVoiceAlternatives(['left', 'stop'])).toEqual({ transcript: 'left', command: 'left' });
});

test('a Stop alternative supplies the transcript that is shown', () => {
  expect(matchVoiceAlternatives(['shop', 'stop'])).toEqual({ transcript: 'stop', command: 'stop' });
});
