/** Formats the local time as HH:MM:SS. */
export function formatTime(date: Date): string {
  return [date.getHours(), date.getMinutes(), date.getSeconds()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Formats whole degrees with a sign, such as "+4°". */
export function formatAngle(degrees: number): string {
  const wholeDegrees = Math.round(degrees);
  return `${wholeDegrees > 0 ? '+' : ''}${wholeDegrees}°`;
}
