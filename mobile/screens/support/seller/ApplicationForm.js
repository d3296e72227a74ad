import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { applicationForm } from '../../../../rules/forms/support.js';
import { useOnline } from '../../../api/connection';
import { useApply } from '../../../api/support';
import {
  Button,
  Chips,
  ErrorNotice,
  ProgressBar,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../components';
import { Field, TextField, useForm } from '../../../components/forms';
import { space } from '../../../theme';
import { localised } from '../../../utils/format';

const STEPS = [
  { name: 'company', fields: ['company', 'licenceNo'] },
  { name: 'categories', fields: ['categories'] },
  { name: 'contact', fields: ['contact'] },
];

const BLANK = { company: '', licenceNo: '', categories: [], contact: '' };

/** Starts from a `previous` application, if there is one to correct. */
export function ApplicationForm({ categories, previous }) {
  const { t } = useTranslation();
  const online = useOnline();
  const apply = useApply();
  const [index, setIndex] = useState(0);
  const form = useForm({
    schema: applicationForm,
    initialValues: previous ? applicationForm.parse(previous) : BLANK,
    draft: '/seller-applications',
    onSubmit: (application) => apply.mutateAsync(application),
  });
  const { name, fields } = STEPS[index];
  const isLast = index === STEPS.length - 1;
  const position = t('onboarding.step', { number: index + 1, total: STEPS.length });
  const field = (key) => ({ form, name: key, label: t(`support.seller.${key}`) });

  function advance() {
    if (isLast) return form.submit();
    const isValid = (key) => applicationForm.shape[key].safeParse(form.values[key]).success;
    if (fields.every(isValid)) setIndex(index + 1);
    else fields.forEach(form.reveal);
  }

  return (
    <Screen
      title={t('support.seller.title')}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Row wrap>
            {index > 0 && (
              <Button
                kind="secondary"
                style={{ flexGrow: 1 }}
                title={t('support.seller.previous')}
                onPress={() => setIndex(index - 1)}
              />
            )}
            <Button
              style={{ flexGrow: 3, flexShrink: 1 }}
              title={t(isLast ? 'support.seller.send' : 'common.continue')}
              commits={isLast}
              busy={form.busy || apply.isSuccess}
              disabled={isLast && !online}
              onPress={advance}
            />
          </Row>
        </>
      }
    >
      <ProgressBar value={(index + 1) / STEPS.length} label={position} height={4} />
      <Stack gap={space.xs} style={{ marginVertical: space.sm }}>
        <Text variant="caption" bold color="link">
          {position}
        </Text>
        <Text variant="title" role="heading" aria-level={2}>
          {t(`support.seller.steps.${name}`)}
        </Text>
        <Text color="quiet">{t(`support.seller.about.${name}`)}</Text>
      </Stack>
      {name === 'company' && (
        <>
          <TextField {...field('company')} autoComplete="organization" />
          <TextField {...field('licenceNo')} kind="code" onSubmitEditing={advance} />
        </>
      )}
      {name === 'categories' && (
        <Field
          label={t('support.seller.categories')}
          error={
            form.values.categories.length === 0
              ? form.errorOf('categories') && t('support.seller.chooseCategory')
              : form.errorOf('categories')
          }
        >
          <Chips
            wrap
            label={t('support.seller.categories')}
            options={categories.map((one) => ({ value: one.id, label: localised(one, 'name') }))}
            value={form.values.categories}
            onChange={(ids) => form.set('categories', ids)}
          />
        </Field>
      )}
      {name === 'contact' && (
        <TextField {...field('contact')} kind="email" onSubmitEditing={advance} />
      )}
    </Screen>
  );
}
