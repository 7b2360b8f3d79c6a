/** South Africa has no daylight saving time. */
const JOHANNESBURG_OFFSET_MS = 2 * 60 * 60_000;

/** Returns today's ISO date in Africa/Johannesburg, whatever the phone's time zone. */
export function getCurrentCalendarDate(): string {
  return new Date(Date.now() + JOHANNESBURG_OFFSET_MS).toISOString().slice(0, 10);
}
