export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// The UAE keeps UTC+4 all year.
const DUBAI_OFFSET_MS = 4 * HOUR_MS;

/** Days are 24 hours, whatever the zone of the machine. */
export const daysAfter = (instant, days) => new Date(new Date(instant).getTime() + days * DAY_MS);

/** The time on a Dubai wall clock, as YYYY-MM-DDTHH:mm. */
export const dubaiTime = (instant) =>
  new Date(new Date(instant).getTime() + DUBAI_OFFSET_MS).toISOString().slice(0, 16);

export const dubaiDay = (instant) => dubaiTime(instant).slice(0, 10);

export const dubaiMonth = (instant) => dubaiTime(instant).slice(0, 7);

/** The instant at which a Dubai wall clock shows YYYY-MM-DDTHH:mm. */
export const fromDubaiTime = (wallTime) =>
  new Date(new Date(`${wallTime}Z`).getTime() - DUBAI_OFFSET_MS);

/** A period includes its start and excludes its end. */
export const isWithin = (instant, start, end) =>
  new Date(start) <= new Date(instant) && new Date(instant) < new Date(end);
