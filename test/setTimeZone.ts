declare global {
  /** Defined by test/environment.js. */
  function setProcessTimeZone(timeZone: string): void;
}

/** Sets an IANA time zone until the current test ends. Tests start in UTC. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
