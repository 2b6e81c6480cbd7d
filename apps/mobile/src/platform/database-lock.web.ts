/** On a reload, the page before may hold the lock for a moment. */
const WAIT_BEFORE_TELLING_MS = 700;

/** Only one tab can open the database. This resolves once no other has it, and keeps it until the tab closes. */
export function claimDatabase(onWait: () => void): Promise<void> {
  if (!isSecureContext)
    return Promise.reject(
      new Error('Browsers allow storage and location only over HTTPS. Open this page with https://.'),
    );
  const timer = setTimeout(onWait, WAIT_BEFORE_TELLING_MS);
  return new Promise((claimed) => {
    void navigator.locks.request('switchback-database', () => {
      clearTimeout(timer);
      claimed();
      return new Promise(() => undefined);
    });
  });
}
