import { dubaiTime, isWithin } from './time.js';

function isInDailyHours({ dailyFrom, dailyUntil }, now) {
  if (!dailyFrom) return true;
  const time = dubaiTime(now).slice(-5);
  return dailyFrom < dailyUntil
    ? dailyFrom <= time && time < dailyUntil
    : dailyFrom <= time || time < dailyUntil;
}

export const isRunning = (campaign, now) =>
  isWithin(now, campaign.startsAt, campaign.endsAt) && isInDailyHours(campaign, now);

export const isOpenTo = ({ tiers }, tier) => !tiers?.length || tiers.includes(tier);

const covers = ({ categoryIds }, categoryPath) =>
  !categoryIds?.length || categoryIds.some((id) => categoryPath.includes(id));

/** The best campaign that runs for a tier and a category, given with its ancestors, or null. */
export const bestCampaign = (campaigns, { categoryPath, tier, now }) =>
  campaigns
    .filter((one) => isRunning(one, now) && isOpenTo(one, tier) && covers(one, categoryPath))
    .reduce(
      (best, next) => (best && +best.bonusMultiplier >= +next.bonusMultiplier ? best : next),
      null,
    );
