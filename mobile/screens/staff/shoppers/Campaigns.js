import { useTranslation } from 'react-i18next';
import { campaignForm } from '../../../../rules/forms/rewards.js';
import { daysAfter, dubaiTime, isWithin } from '../../../../rules/time.js';
import { useCategories } from '../../../api/catalogue';
import { staffUrl } from '../../../api/staff';
import { Chips, QueryState, Text } from '../../../components';
import { DateField, Field, TextField } from '../../../components/forms';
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

const USUAL_DAYS = 7;

function CampaignFields({ form }) {
  const { t } = useTranslation();
  const label = t('staff.tabs.categories');
  return (
    <>
      <TextField form={form} name="name" label={t('staff.nameEn')} />
      <TextField form={form} name="nameAr" label={t('staff.nameAr')} optional />
      <TextField
        form={form}
        name="bonusMultiplier"
        kind="amount"
        label={t('staff.campaigns.multiplier')}
        hint={t('staff.campaigns.multiplierHint')}
      />
      <DateField form={form} name="startsAt" withTime label={t('staff.campaigns.starts')} />
      <DateField form={form} name="endsAt" withTime label={t('staff.campaigns.ends')} />
      <Field label={label} error={form.errorOf('categoryIds')}>
        <Text variant="caption" color="quiet">
          {t('staff.campaigns.categoriesHint')}
        </Text>
        <QueryState query={useCategories()}>
          {(categories) => (
            <Chips
              wrap
              label={label}
              options={categories.map((one) => ({ value: one.id, label: localised(one, 'name') }))}
              value={form.values.categoryIds}
              onChange={(ids) => form.set('categoryIds', ids)}
            />
          )}
        </QueryState>
      </Field>
    </>
  );
}

const askCampaign = (t, campaign) => ({
  action: t('common.save'),
  schema: campaignForm,
  initialValues: {
    name: campaign.name ?? '',
    nameAr: campaign.nameAr ?? '',
    bonusMultiplier: campaign.bonusMultiplier ?? '',
    startsAt: dubaiTime(campaign.startsAt),
    endsAt: dubaiTime(campaign.endsAt),
    categoryIds: campaign.categoryIds ?? [],
  },
  fields: (form) => <CampaignFields form={form} />,
});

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
      ask: askCampaign(t, campaign),
      request: (form) => ({ method: 'put', url, data: { ...form, versionSeen: campaign.version } }),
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
            detail={`${formatMultiplier(campaign.bonusMultiplier)} · ${covers}`}
            facts={[moment('starts', campaign.startsAt), moment('ends', campaign.endsAt)]}
            status={phase}
            decisions={phase === 'ended' ? [] : campaignDecisions(t, campaign)}
          />
        );
      }}
    />
  );
}
