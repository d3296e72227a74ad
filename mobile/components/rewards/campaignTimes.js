import { isRunning } from '../../../rules/campaigns.js';
import { daysAfter, dubaiDay, fromDubaiTime } from '../../../rules/time.js';

export const timeOn = (day, time) => fromDubaiTime(`${dubaiDay(day)}T${time}`);

/** When a campaign next starts or stops, its daily hours included. Nothing once it is over. */
export function nextTurn(campaign, now) {
  const { startsAt, endsAt, dailyFrom, dailyUntil } = campaign;
  const from = new Date(Math.max(now, new Date(startsAt)));
  const daily = dailyFrom
    ? [from, daysAfter(from, 1)].flatMap((day) => [timeOn(day, dailyFrom), timeOn(day, dailyUntil)])
    : [];
  return [new Date(startsAt), new Date(endsAt), ...daily]
    .sort((one, other) => one - other)
    .find((at) => at > now && isRunning(campaign, at) !== isRunning(campaign, now));
}
