/** Increase when a cached response changes shape; an older cache is then discarded. */
export const cacheVersion = '1';

/** The outbox holds unsent work: a new version must migrate the entries of every older one. */
const outboxVersion = 1;

export const storageKeys = {
  token: 'parvis.token',
  profile: 'parvis.profile',
  preferences: 'parvis.preferences',
  cache: 'parvis.cache',
  outboxPrefix: `parvis.outbox.v${outboxVersion}`,
};
