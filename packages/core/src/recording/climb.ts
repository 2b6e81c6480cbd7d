import type { ElevationSource, Fix } from './activity';

const GAIN_AVERAGE_POINTS = 5;
/** Outside these, a height is a device's code for "unknown". */
const LOWEST_GROUND_M = -450;
const HIGHEST_GROUND_M = 8900;
/** A change beyond this allowance and this rate is a spike, or a new datum if it lasts. */
const SPIKE_ALLOWANCE_M = 12;
const MAX_VERTICAL_MPS = 3;
const SPIKES_TO_REBASE = 4;

/** The cleaning for heights as noisy as a phone's GPS. A quieter series gets a share of it, and a clean one none. */
const FULL_SMOOTHING_SEC = 30;
const FULL_DEAD_BAND_M = 10;
const FULL_NOISE_M = 0.12;
/** A GPS chip smooths its heights, which hides a large drift behind small zigzags. */
const FULL_GPS_NOISE_M = 0.01;
const NOISE_WINDOW_POINTS = 240;

/** The running state of turning a series of heights into metres climbed. */
export interface Climb {
  source: ElevationSource | undefined;
  t: number;
  rawM: number;
  /** The last change of the raw height that was not zero. */
  rawStepM: number;
  spikes: number;
  points: number;
  /** The mean size of the series' zigzags. Real ground seldom changes direction from one point to the next. */
  noiseM: number;
  smoothM: number;
  verticalMps: number;
  /** Follows `smoothM`, but turns round only for a change larger than the dead band. */
  cleanM: number;
  rising: boolean | null;
  window: number[];
  gainM: number;
}

const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;

/** The average is centred, so it narrows to three points at either end of a series. */
const EDGE_POINTS = Math.ceil(GAIN_AVERAGE_POINTS / 2);

export function totalGainM({ gainM, window }: Climb): number {
  let total = gainM;
  for (let rest = window; rest.length > EDGE_POINTS; rest = rest.slice(1)) {
    total += Math.max(0, mean(rest.slice(1)) - mean(rest));
  }
  return total;
}

/** Starts a new series at this height, keeping the gain so far and what is known of the noise. */
function rebase(before: Climb | null, fix: Fix, ele: number): Climb {
  const known = before?.source === fix.eleSource ? before : null;
  return {
    source: fix.eleSource,
    t: fix.t,
    rawM: ele,
    rawStepM: 0,
    spikes: 0,
    points: known?.points ?? 0,
    noiseM: known?.noiseM ?? 0,
    smoothM: ele,
    verticalMps: 0,
    cleanM: ele,
    rising: null,
    window: [ele],
    gainM: before ? totalGainM(before) : 0,
  };
}

/** Makes the next height start a new series, so that nothing climbed in between counts. */
export function interruptClimb(climb: Climb): Climb {
  return { ...climb, gainM: totalGainM(climb), window: [], verticalMps: 0 };
}

/** Takes in a fix's height. While `resting`, the height is followed but its wandering is not added up. */
export function stepClimb(climb: Climb | null, fix: Fix, resting: boolean): Climb | null {
  const { ele } = fix;
  if (ele == null || ele < LOWEST_GROUND_M || ele > HIGHEST_GROUND_M) return climb;
  if (!climb?.window.length || climb.source !== fix.eleSource) return rebase(climb, fix, ele);

  const sec = (fix.t - climb.t) / 1000;
  const stepM = ele - climb.rawM;
  if (Math.abs(stepM) > SPIKE_ALLOWANCE_M + MAX_VERTICAL_MPS * sec + 10 * climb.noiseM) {
    const spikes = climb.spikes + 1;
    return spikes < SPIKES_TO_REBASE ? { ...climb, spikes, t: fix.t } : rebase(climb, fix, ele);
  }

  const points = Math.min(climb.points + 1, NOISE_WINDOW_POINTS);
  const zigzagM = stepM * climb.rawStepM < 0 ? Math.min(Math.abs(stepM), Math.abs(climb.rawStepM)) : 0;
  const noiseM = climb.noiseM + (zigzagM - climb.noiseM) / points;
  const noisiness = Math.min(1, noiseM / (climb.source === 'gps' ? FULL_GPS_NOISE_M : FULL_NOISE_M));
  const smoothM =
    climb.smoothM + (ele - climb.smoothM) * (1 - Math.exp(-sec / (FULL_SMOOTHING_SEC * noisiness)));

  const rising = smoothM > climb.cleanM;
  const follows =
    !resting && (rising === climb.rising || Math.abs(smoothM - climb.cleanM) > FULL_DEAD_BAND_M * noisiness);
  const cleanM = follows ? smoothM : climb.cleanM;
  const window = [...climb.window.slice(1 - GAIN_AVERAGE_POINTS), cleanM];
  const riseM = window.length > EDGE_POINTS ? mean(window) - mean(climb.window) : 0;

  return {
    source: climb.source,
    t: fix.t,
    rawM: ele,
    rawStepM: stepM || climb.rawStepM,
    spikes: 0,
    points,
    noiseM,
    smoothM,
    verticalMps: (smoothM - climb.smoothM) / sec,
    cleanM,
    rising: follows ? rising : climb.rising,
    window,
    gainM: climb.gainM + Math.max(0, riseM),
  };
}
