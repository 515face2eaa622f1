import type { CharMap } from './charMap';
import { COMMAND_LABELS, type Command } from './commands';

export type CharMapErrors = Partial<Record<Command, string>>;

const PRINTABLE_ASCII_CHAR = /^[!-~]$/;
const PRINTABLE_ASCII_TEXT = /^[!-~]+$/;
const CURLY_QUOTE = /[‘’‚“”„]/;
const EMOJI = /\p{Extended_Pictographic}|\p{Emoji_Presentation}|\u20e3/u;
const LETTER_WITH_COMBINING_MARK = /[a-z][\u0300-\u036f]/i;

function getCharError(text: string): string | undefined {
  if (PRINTABLE_ASCII_CHAR.test(text)) return undefined;
  if (text === '') return 'Enter a character';
  if (PRINTABLE_ASCII_TEXT.test(text)) return 'Use only one character';
  if (/\s/.test(text)) return 'A space can’t be used';
  if (CURLY_QUOTE.test(text)) return 'Curly quote: use \' or "';
  if (EMOJI.test(text)) return 'An emoji can’t be used';
  if (LETTER_WITH_COMBINING_MARK.test(text.normalize('NFD'))) return 'An accent can’t be used';
  return 'Use an ASCII character';
}

/**
 * `editOrder` lists every command, the most recently edited one last. Of two equal characters, the
 * one that was edited later gets the error.
 */
export function validateCharMap(charMap: CharMap, editOrder: readonly Command[]): CharMapErrors {
  const errors: CharMapErrors = {};
  const commandsByChar = new Map<string, Command>();

  for (const command of editOrder) {
    const char = charMap[command];
    const charError = getCharError(char);
    const earlierCommand = commandsByChar.get(char);

    if (charError) errors[command] = charError;
    else if (earlierCommand) errors[command] = `Already used by ${COMMAND_LABELS[earlierCommand]}`;
    else commandsByChar.set(char, command);
  }
  return errors;
}
