import { outlineOf } from '../geo';
import type { Fix } from './activity';
import { measureTrack, positionOfFix, recordingTotals } from './recording';

export interface TrackSummary {
  distanceM: number;
  gainM: number | null;
  movingSec: number;
  /** One encoded polyline for each unbroken run, so that no line is drawn across a pause. */
  outlines: string[];
}

const toMillimetre = (metres: number): number => Math.round(metres * 1000) / 1000;

/** The figures of a finished track, the same on the phone and on the server. */
export function summarizeTrack(track: readonly Fix[]): TrackSummary {
  const { recording, lines } = measureTrack(track);
  const { distanceM, gainM, movingSec } = recordingTotals(recording);
  return {
    distanceM: toMillimetre(distanceM),
    gainM: gainM === null ? null : toMillimetre(gainM),
    movingSec: Math.round(movingSec),
    outlines: lines.map((line) => outlineOf(line.map(positionOfFix), distanceM)),
  };
}
