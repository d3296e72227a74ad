import { useTranslation } from 'react-i18next';
import { MAX_REFERENCE_PRICES } from '../../../../rules/forms/catalogue.js';
import { dubaiDay } from '../../../../rules/time.js';
import { Button, Divider, Notice, Pill, RoundButton, Row, Stack, Text } from '../../../components';
import { DateField, TextField } from '../../../components/forms';
import { errorText } from '../../../i18n/errorText';
import { serverNow } from '../../../stores/clock';
import { formatAed, isolate } from '../../../utils/format';
import { Panel, Split } from '../frame/layout';

/** `saved` are the product's prices as the shop has them now. */
export function ReferencePrices({ form, saved = [] }) {
  const { t } = useTranslation();
  const today = dubaiDay(serverNow());
  const prices = form.values.referencePrices;
  const change = (changed) => form.set('referencePrices', changed);

  const hasClash = form.errorOf('referencePrices') === errorText({ code: 'edit_conflict' });
  const hasSource = (list, { sourceName }) => list.some((price) => price.sourceName === sourceName);
  const keepBoth = () => change([...saved.filter((price) => !hasSource(prices, price)), ...prices]);

  const row = (price, index) => {
    const field = (name) => ({
      form,
      name: `referencePrices.${index}.${name}`,
      label: t(`staff.references.${name}`),
    });
    return (
      <Stack key={index}>
        <Divider />
        <Row align="flex-end">
          <TextField {...field('sourceName')} grow />
          <RoundButton
            icon="trash-outline"
            label={t('staff.references.remove')}
            onPress={() => change(prices.filter((other) => other !== price))}
          />
        </Row>
        <Split>
          <TextField {...field('priceAed')} kind="amount" />
          <DateField {...field('checkedAt')} max={today} />
        </Split>
        {price.outdated && price.checkedAt !== today && (
          <Row wrap>
            <Pill tone="bad" label={t('staff.references.outdated')} />
            <Button
              small
              kind="plain"
              title={t('staff.references.checkedToday')}
              onPress={() => form.set(field('checkedAt').name, today)}
            />
          </Row>
        )}
      </Stack>
    );
  };

  return (
    <Panel title={t('staff.references.title')}>
      <Text color="quiet">{t('staff.references.hint')}</Text>
      {hasClash && (
        <Notice tone="bad" title={t('staff.references.clash')}>
          {saved.map(({ id, sourceName, priceAed }) => (
            <Text key={id}>
              {[isolate(sourceName), formatAed(priceAed)].join(t('common.separator'))}
            </Text>
          ))}
          <Text>{t('staff.references.clashHint')}</Text>
          <Button
            small
            kind="secondary"
            title={t('staff.references.keepBoth')}
            onPress={keepBoth}
          />
        </Notice>
      )}
      {prices.map(row)}
      {prices.length < MAX_REFERENCE_PRICES && (
        <Button
          small
          kind="secondary"
          icon="add"
          title={t('staff.references.add')}
          onPress={() => change([...prices, { sourceName: '', priceAed: '', checkedAt: today }])}
        />
      )}
    </Panel>
  );
}
