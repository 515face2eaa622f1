export const COMMANDS = ['forward', 'backward', 'left', 'right', 'stop'] as const;

export type Command = (typeof COMMANDS)[number];

export const COMMAND_LABELS: Record<Command, string> = {
  forward: 'Forward',
  backward: 'Backward',
  left: 'Left',
  right: 'Right',
  stop: 'Stop',
};

export const MODES = ['remote', 'voice', 'tilt'] as const;

export type Mode = (typeof MODES)[number];

export const MODE_LABELS: Record<Mode, string> = { remote: 'Remote', voice: 'Voice', tilt: 'Tilt' };

export function isMovement(command: Command): boolean {
  return command !== 'stop';
}
