import { COMMANDS, type Command } from './commands';

export type CharMap = Record<Command, string>;

export const DEFAULT_CHAR_MAP: CharMap = {
  forward: 'w',
  backward: 's',
  left: 'a',
  right: 'd',
  stop: 'x',
};

export const CHAR_MAP_PRESETS: readonly CharMap[] = [
  { forward: 'F', backward: 'B', left: 'L', right: 'R', stop: 'S' },
  { forward: 'f', backward: 'b', left: 'l', right: 'r', stop: 's' },
  { forward: 'W', backward: 'S', left: 'A', right: 'D', stop: 'X' },
  { forward: '1', backward: '2', left: '3', right: '4', stop: '0' },
];

/** Joins the characters in the order Forward, Backward, Left, Right, Stop. */
export function formatCharMap(charMap: CharMap): string {
  return COMMANDS.map((command) => charMap[command]).join('');
}

export function areCharMapsEqual(first: CharMap, second: CharMap): boolean {
  return COMMANDS.every((command) => first[command] === second[command]);
}

/**
 * Returns the text that was inserted before or after `previousText`, so that typing into a filled
 * field replaces its character. Any other edit returns `editedText` unchanged.
 */
export function getInsertedText(previousText: string, editedText: string): string {
  if (editedText.length <= previousText.length) return editedText;
  if (editedText.startsWith(previousText)) return editedText.slice(previousText.length);
  if (editedText.endsWith(previousText)) return editedText.slice(0, -previousText.length);
  return editedText;
}
