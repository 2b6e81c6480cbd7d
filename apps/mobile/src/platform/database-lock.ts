/** A phone runs one copy of the app, so the database is always ours. */
export function claimDatabase(_onWait: () => void): Promise<void> {
  return Promise.resolve();
}
