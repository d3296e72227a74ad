import { useTranslation } from 'react-i18next';
import { daysAfter, isWithin } from '../../../../rules/time.js';
import { useCategories } from '../../../api/catalogue';
import { staffUrl } from '../../../api/staff';
import { useNow } from '../../../stores/clock';
import {
  formatDate,
  formatMultiplier,
  formatTime,
  isolate,
  localised,
} from '../../../utils/format';
import { categoryNames } from '../catalogue/tree';
import { DecisionButton } from '../queue/decisions';
import { Queue } from '../queue/Queue';
import { QueueCard } from '../queue/QueueCard';
import { askCampaign, askToEdit } from './campaignQuestions';

const USUAL_DAYS = 7;

function phaseOf({ startsAt, endsAt }, now) {
  if (isWithin(now, startsAt, endsAt)) return 'running';
  return now < new Date(startsAt) && startsAt < endsAt ? 'scheduled' : 'ended';
}

function campaignDecisions(t, campaign) {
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
      label: t('staff.campaigns.end'),
      subject,
      danger: true,
      ask: { text: t('staff.campaigns.askEnd') },
      request: () => ({ url: `${url}/end`, data: {} }),
      done: () => `${subject}: ${t('staff.statuses.ended')}`,
    },
  ];
}

export function Campaigns() {
  const { t } = useTranslation();
  const now = useNow(1000);
  const { data: categories = [] } = useCategories();
  const moment = (word, at) => ({
    title: formatDate(at),
    detail: `${t(`staff.campaigns.${word}`)} ${formatTime(at)}`,
  });
  const create = {
    label: t('staff.campaigns.create'),
    ask: askCampaign(t, { startsAt: now, endsAt: daysAfter(now, USUAL_DAYS) }),
    request: (data) => ({ url: '/staff/campaigns', data }),
  };
  return (
    <Queue
      tab="campaigns"
      action={<DecisionButton icon="add" decision={create} />}
      renderItem={(campaign) => {
        const phase = phaseOf(campaign, now);
        const covers = campaign.categoryIds
          ? categoryNames(t, categories, campaign.categoryIds)
          : t('staff.campaigns.everything');
        return (
          <QueueCard
            title={isolate(localised(campaign, 'name'))}
            detail={formatMultiplier(campaign.bonusMultiplier) + t('common.separator') + covers}
            facts={[moment('starts', campaign.startsAt), moment('ends', campaign.endsAt)]}
            status={phase}
            decisions={phase === 'ended' ? [] : campaignDecisions(t, campaign)}
          />
        );
      }}
    />
  );
}
