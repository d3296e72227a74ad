import { useTranslation } from 'react-i18next';
import { campaignForm } from '../../../../rules/forms/rewards.js';
import { TIER_NAMES } from '../../../../rules/tiers.js';
import { dubaiTime } from '../../../../rules/time.js';
import { useCategories } from '../../../api/catalogue';
import { Chips, QueryState, SideBySide, Stack, Text } from '../../../components';
import { DateField, Field, TextField } from '../../../components/forms';
import { localised } from '../../../utils/format';
import { categoryOptions } from '../catalogue/tree';

/** Every category as a choice. One that shares its name with another also names those above it. */
export function distinctCategories(categories) {
  const names = new Map(categories.map((one) => [one.id, localised(one, 'name')]));
  const isShared = (name) => [...names.values()].filter((other) => other === name).length > 1;
  return categoryOptions(categories).map(({ value, label }) => ({
    value,
    label: isShared(names.get(value)) ? label : names.get(value),
  }));
}

/** A choice of several, where choosing none means all. */
function Limit({ form, name, label, hint, options }) {
  return (
    <Field label={label} error={form.errorOf(name)}>
      <Text variant="caption" color="quiet">
        {hint}
      </Text>
      <Chips
        wrap
        {...{ label, options }}
        value={form.values[name]}
        onChange={(chosen) => form.set(name, chosen)}
      />
    </Field>
  );
}

function DailyHours({ form }) {
  const { t } = useTranslation();
  return (
    <Stack gap={4}>
      <SideBySide>
        {['dailyFrom', 'dailyUntil'].map((name) => (
          <TextField
            key={name}
            {...{ form, name }}
            kind="code"
            label={t(`staff.campaigns.${name}`)}
          />
        ))}
      </SideBySide>
      <Text variant="caption" color="quiet">
        {t('staff.campaigns.dailyHint')}
      </Text>
    </Stack>
  );
}

function CampaignFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField form={form} name="name" dir="ltr" label={t('staff.nameEn')} />
      <TextField form={form} name="nameAr" dir="rtl" label={t('staff.nameAr')} optional />
      <TextField
        form={form}
        name="bonusMultiplier"
        kind="amount"
        label={t('staff.campaigns.multiplier')}
        hint={t('staff.campaigns.multiplierHint')}
      />
      <DateField form={form} name="startsAt" withTime label={t('staff.campaigns.starts')} />
      <DateField form={form} name="endsAt" withTime label={t('staff.campaigns.ends')} />
      <DailyHours form={form} />
      <Limit
        form={form}
        name="tiers"
        label={t('staff.campaigns.tiers')}
        hint={t('staff.campaigns.tiersHint')}
        options={TIER_NAMES.map((value) => ({ value, label: t(`common.tiers.${value}`) }))}
      />
      <QueryState query={useCategories()}>
        {(categories) => (
          <Limit
            form={form}
            name="categoryIds"
            label={t('staff.tabs.categories')}
            hint={t('staff.campaigns.categoriesHint')}
            options={distinctCategories(categories)}
          />
        )}
      </QueryState>
    </>
  );
}

export const askCampaign = (t, campaign) => ({
  action: t('common.save'),
  schema: campaignForm,
  initialValues: {
    name: campaign.name ?? '',
    nameAr: campaign.nameAr ?? '',
    bonusMultiplier: campaign.bonusMultiplier ?? '',
    startsAt: dubaiTime(campaign.startsAt),
    endsAt: dubaiTime(campaign.endsAt),
    dailyFrom: campaign.dailyFrom ?? '',
    dailyUntil: campaign.dailyUntil ?? '',
    tiers: campaign.tiers ?? [],
    categoryIds: campaign.categoryIds ?? [],
  },
  fields: (form) => <CampaignFields form={form} />,
});

export const askToEdit = (t, campaign) => ({
  ...askCampaign(t, campaign),
  seen: { versionSeen: campaign.version },
  again: {
    campaign_changed: (theirs) => ({
      ...askToEdit(t, theirs),
      text: t('staff.campaigns.theirs', { ...theirs, name: localised(theirs, 'name') }),
    }),
  },
});
