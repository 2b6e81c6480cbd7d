const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** A running clock: "07:05", "1:07:05". */
export function stopwatch(sec: number): string {
  const total = Math.max(0, Math.floor(sec));
  const hours = Math.floor(total / 3600);
  const rest = `${twoDigits(Math.floor(total / 60) % 60)}:${twoDigits(total % 60)}`;
  return hours > 0 ? `${hours}:${rest}` : rest;
}

/** A span to the minute: "45 min", "3 h 20 min". */
export function duration(sec: number): string {
  const total = Math.round(sec / 60);
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** An estimate, to five minutes as on a signpost, and never zero. */
export function estimatedDuration(sec: number): string {
  return duration(Math.max(1, Math.round(sec / 300)) * 300);
}
