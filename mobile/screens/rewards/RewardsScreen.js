import { useTranslation } from 'react-i18next';
import { STARTING_TIER } from '../../../rules/tiers.js';
import { useCategories } from '../../api/catalogue';
import { useReviewsDue } from '../../api/orders';
import { useEntries, useGains, useOutlook, useStanding, useWayUp } from '../../api/rewards';
import { useShop } from '../../api/session';
import { Button, Notice, QueryState, Screen, SectionTitle } from '../../components';
import { CampaignCard } from '../../components/rewards/CampaignCard';
import { nextTurn } from '../../components/rewards/campaignTimes';
import { EntryCard } from '../../components/rewards/EntryCard';
import { openReceipt } from '../../components/rewards/open';
import { nextStepOf } from '../../components/rewards/steps';
import { SuspensionNotice } from '../../components/rewards/SuspensionNotice';
import { openScreen } from '../../navigation/open';
import { useNow } from '../../stores/clock';
import { ClearingSchedule } from './ClearingSchedule';
import { GainsCard } from './gains/GainsCard';
import { MonthChart } from './MonthChart';
import { FirstSteps } from './overview/FirstSteps';
import { Shortcuts } from './overview/Shortcuts';
import { TierHero } from './overview/TierHero';
import { ComingTerms } from './terms/ComingTerms';
import { HelpLink, HowPointsWork } from './terms/HowPointsWork';

const RECENT_ENTRIES = 3;
const NEAREST_DAYS = 3;

export default function RewardsScreen() {
  const { t } = useTranslation();
  const queries = [useStanding(), useOutlook(), useShop()];
  const [standing, outlook, shop] = queries.map(({ data }) => data);
  // Read beside the rest, not after it, so that the screen takes one round of requests.
  const scoutWay = useWayUp().data;
  const gains = useGains().data;
  const entries = useEntries({}).data?.items;
  const reviewsDue = useReviewsDue().data?.items.length;
  useCategories();

  const wayUp = standing?.tier === STARTING_TIER && !standing.suspension ? scoutWay : undefined;
  return (
    <Screen
      refreshable
      title={t('common.tabs.Rewards')}
      gradient={standing?.tier ?? true}
      actions={
        <Button
          small
          kind="glass"
          icon="ribbon-outline"
          title={t('rewards.tiers.title')}
          onPress={() => openScreen('Tiers')}
        />
      }
      hero={standing && shop && <TierHero {...{ standing, wayUp }} terms={shop.terms} />}
    >
      <QueryState query={queries}>
        {() => <Overview {...{ standing, outlook, shop, wayUp, gains, entries, reviewsDue }} />}
      </QueryState>
    </Screen>
  );
}

function Overview({ standing, outlook, shop, wayUp, gains, entries, reviewsDue }) {
  const { t } = useTranslation();
  const { tier, clearedPoints, pendingPoints, canWithdraw } = standing;
  const { steps, hasOrdered, hasWithdrawals, months } = outlook;
  const { terms } = shop;
  const next = nextStepOf(wayUp);
  return (
    <>
      <SuspensionNotice />
      {clearedPoints < 0 && (
        <Notice
          tone="bad"
          title={t('rewards.negative.title')}
          text={t('rewards.negative.text', { points: -clearedPoints })}
        />
      )}
      <ComingTerms {...{ tier, hasOrdered }} />
      <Shortcuts {...{ canWithdraw, hasWithdrawals }} />
      {!hasOrdered && (
        <>
          <SectionTitle
            title={t('rewards.help.title')}
            link={t('rewards.help.more')}
            onPress={() => openScreen('HowRewardsWork')}
          />
          <HowPointsWork figures={terms.tiers[tier]} />
        </>
      )}
      {pendingPoints > 0 && (
        <>
          <SectionTitle
            title={t('rewards.clearing.title')}
            link={t('rewards.clearing.details')}
            onPress={() => openScreen('Clearing')}
          />
          <ClearingSchedule outlook={outlook} days={NEAREST_DAYS} />
        </>
      )}
      {hasOrdered && gains && <GainsCard gains={gains} />}
      <FirstSteps
        {...{ steps, reviewsDue, terms }}
        isScout={tier === STARTING_TIER}
        leading={next?.kind === 'firstOrder' ? 'order' : next?.type}
      />
      <Campaigns campaigns={shop.campaigns} />
      <RecentEntries entries={entries} />
      {hasOrdered && (
        <>
          <MonthChart months={months} />
          <HelpLink />
        </>
      )}
    </>
  );
}

function Campaigns({ campaigns }) {
  const { t } = useTranslation();
  const now = useNow();
  const live = campaigns.filter((campaign) => nextTurn(campaign, now));
  if (live.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('rewards.campaign.title')} />
      {live.map((campaign) => (
        <CampaignCard key={campaign.id} campaign={campaign} />
      ))}
    </>
  );
}

function RecentEntries({ entries }) {
  const { t } = useTranslation();
  if (!entries?.length) return null;
  return (
    <>
      <SectionTitle
        title={t('rewards.recent')}
        link={t('common.seeAll')}
        onPress={() => openScreen('Ledger')}
      />
      {entries.slice(0, RECENT_ENTRIES).map((entry) => (
        <EntryCard key={entry.id} entry={entry} dated onOpen={openReceipt} />
      ))}
    </>
  );
}
