import { useTranslation } from 'react-i18next';
import { campaignForm } from '../../../../rules/forms/rewards.js';
import { dubaiTime } from '../../../../rules/time.js';
import { useCategories } from '../../../api/catalogue';
import { Chips, QueryState, Text } from '../../../components';
import { DateField, Field, TextField } from '../../../components/forms';
import { localised } from '../../../utils/format';

function CampaignFields({ form }) {
  const { t } = useTranslation();
  const label = t('staff.tabs.categories');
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

export const askCampaign = (t, campaign) => ({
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
