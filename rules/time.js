import { addHours } from 'date-fns/addHours';

export {
  millisecondsInDay as DAY_MS,
  millisecondsInHour as HOUR_MS,
  millisecondsInMinute as MINUTE_MS,
} from 'date-fns/constants';

// The UAE keeps UTC+4 all year.
const DUBAI_OFFSET_HOURS = 4;

/** Days are 24 hours, whatever the zone of the machine. */
export const daysAfter = (instant, days) => addHours(instant, days * 24);

/** The time on a Dubai wall clock, as YYYY-MM-DDTHH:mm. */
export const dubaiTime = (instant) =>
  addHours(instant, DUBAI_OFFSET_HOURS).toISOString().slice(0, 16);

export const dubaiDay = (instant) => dubaiTime(instant).slice(0, 10);

export const dubaiMonth = (instant) => dubaiTime(instant).slice(0, 7);

/** The instant at which a Dubai wall clock shows YYYY-MM-DDTHH:mm. */
export const fromDubaiTime = (wallTime) => addHours(`${wallTime}Z`, -DUBAI_OFFSET_HOURS);

/** A period includes its start and excludes its end. */
export const isWithin = (instant, start, end) =>
  new Date(start) <= new Date(instant) && new Date(instant) < new Date(end);
