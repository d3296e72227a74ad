import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { daysForm } from '../../../../rules/forms/reports.js';
import { monthPeriod, monthsAfter } from '../../../../rules/months.js';
import { daysAfter, dubaiDay, dubaiMonth, fromDubaiTime } from '../../../../rules/time.js';
import { Button, RoundButton, Row, Sheet, Text } from '../../../components';
import { DateField, useForm } from '../../../components/forms';
import { serverNow } from '../../../stores/clock';
import { space } from '../../../theme';

const startOf = (day) => fromDubaiTime(`${day}T00:00`);

function DaysSheet({ period, onChange, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: daysForm,
    initialValues: { first: dubaiDay(period.from), last: dubaiDay(period.to - 1) },
    guard: false,
    onSubmit({ first, last }) {
      onChange({ from: startOf(first), to: daysAfter(startOf(last), 1) });
      onClose();
    },
  });
  return (
    <Sheet
      title={t('staff.statement.otherDays')}
      onClose={onClose}
      footer={<Button title={t('staff.statement.show')} onPress={form.submit} />}
    >
      <DateField form={form} name="first" label={t('staff.statement.firstDay')} />
      <DateField form={form} name="last" label={t('staff.statement.lastDay')} />
    </Sheet>
  );
}

/** Steps through Dubai months, or takes any days. `period` is {from, to}, and excludes its end. */
export function PeriodChoice({ period, onChange }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const { from, to } = period;
  const month = dubaiMonth(from);
  const isMonth = JSON.stringify(monthPeriod(month)) === JSON.stringify(period);
  const step = (by) => () => onChange(monthPeriod(monthsAfter(month, by)));
  return (
    <Row wrap justify="space-between" gap={space.xs}>
      <Row style={{ flexGrow: 1, flexBasis: 300, maxWidth: 420 }}>
        <RoundButton icon="chevron-back" label={t('staff.statement.earlier')} onPress={step(-1)} />
        <Text grow variant="heading" role="heading" aria-level={2} align="center">
          {t(`staff.statement.${isMonth ? 'month' : 'days'}`, { from, last: to - 1 })}
        </Text>
        <RoundButton
          icon="chevron-forward"
          label={t('staff.statement.later')}
          disabled={month >= dubaiMonth(serverNow())}
          onPress={step(1)}
        />
      </Row>
      <Button
        small
        kind="plain"
        icon="calendar-outline"
        title={t('staff.statement.otherDays')}
        onPress={() => setChoosing(true)}
      />
      {choosing && <DaysSheet {...{ period, onChange }} onClose={() => setChoosing(false)} />}
    </Row>
  );
}
