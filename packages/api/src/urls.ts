export interface ReliefOptions {
  shape: 'square' | 'wide';
  theme: 'light' | 'dark';
  /** The server's `mapVersion`. */
  version?: string;
}

/** The picture of shaded relief that a trail's route is drawn on. */
export function trailReliefUrl(
  apiUrl: string,
  trailId: string,
  { shape, theme, version = '' }: ReliefOptions,
): string {
  return `${apiUrl}/trails/${encodeURIComponent(trailId)}/relief?shape=${shape}&theme=${theme}&v=${version}`;
}
