import { MIN_WITHDRAWAL_AED, POINTS_PER_AED } from '../../rules/points.js';
import { againstRule, forbidden } from '../http/errors.js';

const MESSAGES = {
  balance_negative: 'The points balance is below zero until later earnings fill it.',
  not_enough_points: 'There are not enough cleared points.',
  points_not_multiple: `Points convert in multiples of ${POINTS_PER_AED}.`,
  queen_only: 'Only Queen members can withdraw to a bank.',
  withdrawal_too_small: `The least withdrawal is ${MIN_WITHDRAWAL_AED} AED.`,
};

/** Throws for an obstacle that rules/points.js named. */
export function refuseIf(obstacle) {
  if (obstacle)
    throw (obstacle === 'queen_only' ? forbidden : againstRule)(obstacle, MESSAGES[obstacle]);
}
