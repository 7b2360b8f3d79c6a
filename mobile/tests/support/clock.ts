let clockSpy;

afterEach(() => clockSpy?.mockRestore());

/** Moves `Date.now` forward for the rest of the test. Timers stay real. */
export function advanceClock(offsetMs) {
  const getRealTime = Date.now;
  clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
}
