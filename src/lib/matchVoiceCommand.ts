import type { Command } from './commands';

export interface VoiceMatch {
  transcript: string;
  command: Command | null;
}

export const COMMANDS_BY_WORD: ReadonlyMap<string, Command> = new Map([
  ['forward', 'forward'],
  ['front', 'forward'],
  ['ahead', 'forward'],
  ['backward', 'backward'],
  ['back', 'backward'],
  ['reverse', 'backward'],
  ['left', 'left'],
  ['right', 'right'],
  ['stop', 'stop'],
  ['halt', 'stop'],
]);

/** Other spellings that recognisers produce for the words in COMMANDS_BY_WORD. */
const COMMANDS_BY_SPELLING: ReadonlyMap<string, Command> = new Map([
  ['forwards', 'forward'],
  ['foreword', 'forward'],
  ['backwards', 'backward'],
  ['write', 'right'],
  ['rite', 'right'],
]);

const WORD_SEPARATOR = /[^\p{Letter}\p{Number}]+/u;

function findCommand(words: string[], commands: ReadonlyMap<string, Command>): Command | undefined {
  return words.map((word) => commands.get(word)).find((command) => command !== undefined);
}

export function matchVoiceCommand(transcript: string): Command | null {
  const words = transcript.toLowerCase().split(WORD_SEPARATOR);
  return findCommand(words, COMMANDS_BY_WORD) ?? findCommand(words, COMMANDS_BY_SPELLING) ?? null;
}

/** `alternatives` has the best transcript first. The others can match Stop but no movement. */
export function matchVoiceAlternatives(alternatives: readonly string[]): VoiceMatch {
  const [bestTranscript = '', ...otherTranscripts] = alternatives.map((text) => text.trim());
  const command = matchVoiceCommand(bestTranscript);
  const stopTranscript = otherTranscripts.find((text) => matchVoiceCommand(text) === 'stop');

  if (command === null && stopTranscript) return { transcript: stopTranscript, command: 'stop' };
  return { transcript: bestTranscript, command };
}
