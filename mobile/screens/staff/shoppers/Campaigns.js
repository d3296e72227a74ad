import { useTranslation } from 'react-i18next';
import { isRunning } from '../../../../rules/campaigns.js';
import { daysAfter, fromDubaiTime, isWithin } from '../../../../rules/time.js';
import { useCategories } from '../../../api/catalogue';
import { staffUrl } from '../../../api/staff';
import { Text } from '../../../components';
import { useNow } from '../../../stores/clock';
import { formatDate, formatTime, isolate, localised } from '../../../utils/format';
import { DecisionButton } from '../queue/decisions';
import { Queue } from '../queue/Queue';
import { QueueCard } from '../queue/QueueCard';
import { CampaignResults } from './CampaignResults';
import { askCampaign, askToEdit, distinctCategories } from './campaignQuestions';

const USUAL_DAYS = 7;

function phaseOf(campaign, now) {
  const { startsAt, endsAt } = campaign;
  if (isWithin(now, startsAt, endsAt)) return isRunning(campaign, now) ? 'running' : 'off_hours';
  // Ending a campaign before its start leaves it an empty period.
  if (startsAt >= endsAt) return 'called_off';
  return now < new Date(startsAt) ? 'scheduled' : 'ended';
}

function campaignDecisions(t, campaign, phase) {
  if (phase === 'ended' || phase === 'called_off') return [];
  const [action, question, outcome] =
    phase === 'scheduled' ? ['cancel', 'askCancel', 'called_off'] : ['end', 'askEnd', 'ended'];
  const url = staffUrl('campaigns', campaign.id);
  const subject = isolate(localised(campaign, 'name'));
  return [
    {
      label: t('common.edit'),
      subject,
      quiet: true,
      ask: askToEdit(t, campaign),
      request: (data) => ({ method: 'put', url, data }),
    },
    {
      label: t(`staff.campaigns.${action}`),
      subject,
      danger: true,
      ask: { text: t(`staff.campaigns.${question}`) },
      request: () => ({ url: `${url}/end`, data: {} }),
      done: () => `${subject}: ${t(`staff.statuses.${outcome}`)}`,
    },
  ];
}

/** What it covers, for whom, and in which hours. */
function describeLimits(t, { categoryIds, tiers, dailyFrom, dailyUntil }, categories) {
  const list = (names) => names.join(t('common.comma'));
  const onAnyDay = (time) => fromDubaiTime(`2000-01-01T${time}`);
  const covered = distinctCategories(categories).filter(({ value }) =>
    categoryIds?.includes(value),
  );
  return [
    categoryIds ? list(covered.map(({ label }) => label)) : t('staff.campaigns.everything'),
    tiers &&
      t('staff.campaigns.onlyFor', { tiers: list(tiers.map((one) => t(`common.tiers.${one}`))) }),
    dailyFrom &&
      t('staff.campaigns.daily', {
        from: formatTime(onAnyDay(dailyFrom)),
        until: formatTime(onAnyDay(dailyUntil)),
      }),
  ].filter(Boolean);
}

function Campaign({ campaign, now }) {
  const { t } = useTranslation();
  const { data: categories = [] } = useCategories();
  const { id, bonusMultiplier, startsAt, endsAt } = campaign;
  const phase = phaseOf(campaign, now);
  const moment = (word, at) => ({
    title: formatDate(at),
    detail: `${t(`staff.campaigns.${word}`)} ${formatTime(at)}`,
  });
  return (
    <QueueCard
      title={isolate(localised(campaign, 'name'))}
      detail={t('staff.campaigns.times', { bonusMultiplier })}
      facts={phase === 'called_off' ? [] : [moment('starts', startsAt), moment('ends', endsAt)]}
      status={phase}
      decisions={campaignDecisions(t, campaign, phase)}
    >
      <Text>{describeLimits(t, campaign, categories).join('\n')}</Text>
      {!['scheduled', 'called_off'].includes(phase) && <CampaignResults id={id} />}
    </QueueCard>
  );
}

export function Campaigns() {
  const { t } = useTranslation();
  const now = useNow(1000);
  const create = {
    label: t('staff.campaigns.create'),
    ask: {
      ...askCampaign(t, { startsAt: now, endsAt: daysAfter(now, USUAL_DAYS) }),
      draft: '/staff/campaigns',
    },
    request: (data) => ({ url: '/staff/campaigns', data }),
  };
  return (
    <Queue
      tab="campaigns"
      action={<DecisionButton icon="add" decision={create} />}
      renderItem={(campaign) => <Campaign {...{ campaign, now }} />}
    />
  );
}
