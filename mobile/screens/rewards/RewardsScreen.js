import { useTranslation } from 'react-i18next';
import { STARTING_TIER } from '../../../rules/tiers.js';
import { useCategories } from '../../api/catalogue';
import { useEntries, useOutlook, useStanding } from '../../api/rewards';
import { useShop } from '../../api/session';
import { Button, Notice, QueryState, Screen, SectionTitle } from '../../components';
import { CampaignCard } from '../../components/rewards/CampaignCard';
import { EntryCard } from '../../components/rewards/EntryCard';
import { openReceipt } from '../../components/rewards/open';
import { openScreen } from '../../navigation/open';
import { useNow } from '../../stores/clock';
import { ClearingSchedule } from './ClearingSchedule';
import { MonthChart } from './MonthChart';
import { FirstSteps } from './overview/FirstSteps';
import { HowPointsWork, NextTierComparison } from './overview/ScoutPath';
import { Shortcuts } from './overview/Shortcuts';
import { TierHero } from './overview/TierHero';

const RECENT_ENTRIES = 3;
const NEAREST_DAYS = 3;

export default function RewardsScreen() {
  const { t } = useTranslation();
  const standing = useStanding();
  const outlook = useOutlook();
  // Read beside the rest, not after it, so that the screen takes one round of requests.
  const entries = useEntries({}).data?.items;
  useShop();
  useCategories();
  return (
    <Screen
      refreshable
      title={t('common.tabs.Rewards')}
      gradient={standing.data?.tier ?? true}
      actions={
        <Button
          small
          kind="glass"
          icon="ribbon-outline"
          title={t('rewards.tiers.title')}
          onPress={() => openScreen('Tiers')}
        />
      }
      hero={standing.data && <TierHero standing={standing.data} />}
    >
      <QueryState query={[standing, outlook]}>
        {() => <Overview standing={standing.data} outlook={outlook.data} entries={entries} />}
      </QueryState>
    </Screen>
  );
}

function Overview({ standing, outlook, entries }) {
  const { t } = useTranslation();
  const { tier, clearedPoints, pendingPoints, canWithdraw } = standing;
  const isScout = tier === STARTING_TIER;
  return (
    <>
      {clearedPoints < 0 && (
        <Notice
          tone="bad"
          title={t('rewards.negative.title')}
          text={t('rewards.negative.text', { points: -clearedPoints })}
        />
      )}
      <Shortcuts canWithdraw={canWithdraw} />
      {pendingPoints > 0 && (
        <>
          <SectionTitle
            title={t('rewards.clearing.title')}
            link={t('rewards.clearing.details')}
            onPress={() => openScreen('Clearing')}
          />
          <ClearingSchedule {...{ standing, outlook }} days={NEAREST_DAYS} />
        </>
      )}
      {isScout && (
        <>
          <HowPointsWork tier={tier} />
          <FirstSteps steps={outlook.steps} showDone />
          <NextTierComparison standing={standing} comparison={outlook.comparison} />
        </>
      )}
      <Campaigns />
      {!isScout && <FirstSteps steps={outlook.steps} />}
      <RecentEntries entries={entries} />
      {outlook.hasOrdered && <MonthChart months={outlook.months} />}
    </>
  );
}

function Campaigns() {
  const { t } = useTranslation();
  const now = useNow();
  const live = useShop().data?.campaigns.filter(({ endsAt }) => now < new Date(endsAt));
  if (!live?.length) return null;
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
