const START_TIME = Date.UTC(2027, 0, 28);

let currentTime = START_TIME;

/**
 * Replaces `Date.now` for the devices and the server, which share this process, so that the winner of a conflict does
 * not depend on the speed of the machine. Returns a function that restores it.
 */
export function installClock(): () => void {
  const getRealTime = Date.now;
  currentTime = START_TIME;
  Date.now = () => currentTime;
  return () => (Date.now = getRealTime);
}

export function advanceClock(durationMs: number) {
  currentTime += durationMs;
}
