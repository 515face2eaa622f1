export interface ReplyLine {
  text: string;
  receivedAt: Date;
}

export interface ReplyLog {
  /** Oldest first. Empty lines are omitted, so a CRLF that spans two reads ends one line. */
  lines: readonly ReplyLine[];
  /** Whether the next read continues the last line. */
  isLastLineOpen: boolean;
}

export const MAX_LINE_COUNT = 200;
export const MAX_LINE_LENGTH = 200;
export const UNREADABLE_BYTE_PLACEHOLDER = '\ufffd';

export const EMPTY_REPLY_LOG: ReplyLog = { lines: [], isLastLineOpen: false };

function toDisplayText(text: string): string {
  return text
    .slice(0, MAX_LINE_LENGTH)
    .replaceAll('\t', ' ')
    .replace(/[^ -~]/g, UNREADABLE_BYTE_PLACEHOLDER);
}

/** Returns `log` with the text of one read appended. */
export function appendReplyText(log: ReplyLog, text: string, receivedAt: Date): ReplyLog {
  const openLine = log.isLastLineOpen ? log.lines.at(-1) : undefined;
  const closedLines = openLine ? log.lines.slice(0, -1) : log.lines;

  const segments = `${openLine?.text ?? ''}${text}`.split(/[\r\n]/);
  const newLines = segments
    .filter((segment) => segment !== '')
    .map((segment, index) => ({
      text: toDisplayText(segment),
      receivedAt: index === 0 && openLine ? openLine.receivedAt : receivedAt,
    }));

  // A full line is closed, so that a sketch that prints no line endings still shows new text.
  const unterminatedLength = segments.at(-1)?.length ?? 0;
  return {
    lines: [...closedLines, ...newLines].slice(-MAX_LINE_COUNT),
    isLastLineOpen: unterminatedLength > 0 && unterminatedLength < MAX_LINE_LENGTH,
  };
}

export function hasUnreadableBytes(lines: readonly ReplyLine[]): boolean {
  return lines.some((line) => line.text.includes(UNREADABLE_BYTE_PLACEHOLDER));
}
