import { useTranslation } from 'react-i18next';
import { MAX_REFERENCE_PRICES } from '../../../../rules/forms/catalogue.js';
import { dubaiDay } from '../../../../rules/time.js';
import { Button, Divider, Pill, RoundButton, Row, Stack, Text } from '../../../components';
import { DateField, TextField } from '../../../components/forms';
import { serverNow } from '../../../stores/clock';
import { Panel, Split } from '../frame/layout';

export function ReferencePrices({ form }) {
  const { t } = useTranslation();
  const today = dubaiDay(serverNow());
  const prices = form.values.referencePrices;
  const change = (changed) => form.set('referencePrices', changed);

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
