import { dubaiTime, fromDubaiTime } from '../../../rules/time.js';
import { nextTurn } from './campaignTimes';

const campaign = {
  startsAt: fromDubaiTime('2027-02-08T00:00'),
  endsAt: fromDubaiTime('2027-02-10T00:30'),
};
const acrossMidnight = { ...campaign, dailyFrom: '23:00', dailyUntil: '01:00' };
const nightly = { ...campaign, dailyFrom: '22:00', dailyUntil: '23:00' };

test.each([
  [campaign, '01T12:00', '08T00:00'],
  [campaign, '09T12:00', '10T00:30'],
  [nightly, '01T12:00', '08T22:00'],
  [nightly, '08T22:00', '08T23:00'],
  [nightly, '08T23:00', '09T22:00'],
  [nightly, '09T23:30', undefined],
  [acrossMidnight, '07T23:30', '08T00:00'],
  [acrossMidnight, '08T23:30', '09T01:00'],
  [acrossMidnight, '09T23:30', '10T00:30'],
])('campaign %#: at %p it next turns at %p', (one, now, expected) => {
  const turn = nextTurn(one, fromDubaiTime(`2027-02-${now}`));
  expect(turn && dubaiTime(turn).slice(8)).toBe(expected);
});
