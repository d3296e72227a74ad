import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_MILESTONES } from '../../../../rules/milestones.js';
import { BONUS_TYPES } from '../../../../rules/points.js';
import { STARTING_TIER, TIER_NAMES, tierAfter } from '../../../../rules/tiers.js';
import { Button, Chips, RoundButton, Row, SideBySide, Stack } from '../../../components';
import { TextField } from '../../../components/forms';
import { space, useLargeText } from '../../../theme';
import { Hint } from '../reports/figures';

const TIER_FIGURES = ['fromPoints', 'multiplier', 'clearingDays', 'freeDeliveryFromAed'];

/** The paths of the figures in each section of the editor. */
const SECTIONS = {
  ...Object.fromEntries(
    TIER_NAMES.map((tier) => [
      tier,
      TIER_FIGURES.slice(tier === STARTING_TIER ? 1 : 0).map((name) => `tiers.${tier}.${name}`),
    ]),
  ),
  bonuses: BONUS_TYPES.map((type) => `bonuses.${type}`),
  welcome: ['welcomeDiscount.percent', 'welcomeDiscount.capAed'],
  milestones: ['milestoneMinimumAed'],
};

function Figure({ form, name }) {
  const { t } = useTranslation();
  const figure = name.split('.').at(-1);
  return (
    <TextField
      {...{ form, name }}
      kind={/Aed$|multiplier/.test(name) ? 'amount' : 'number'}
      label={t(`staff.${name.startsWith('bonuses') ? 'kinds' : 'terms.fields'}.${figure}`)}
      onChangeText={(text) => {
        form.set(name, text);
        form.reveal(name);
      }}
    />
  );
}

function Milestones({ form }) {
  const { t } = useTranslation();
  const { milestones } = form.values;
  const stacked = useLargeText();
  const change = (next) => form.set('milestones', next);
  return (
    <>
      {milestones.map((_, index) => (
        <Row key={index} align="flex-start" gap={space.sm}>
          <SideBySide grow gap={space.sm} style={stacked && { marginBottom: space.page }}>
            <Figure form={form} name={`milestones.${index}.orders`} />
            <Figure form={form} name={`milestones.${index}.points`} />
          </SideBySide>
          <RoundButton
            icon="trash-outline"
            label={t('staff.terms.removeMilestone')}
            style={stacked ? { alignSelf: 'center' } : { marginTop: 31 }}
            onPress={() => change(milestones.filter((_other, at) => at !== index))}
          />
        </Row>
      ))}
      {milestones.length < MAX_MILESTONES && (
        <Button
          small
          kind="secondary"
          icon="add"
          title={t('staff.terms.addMilestone')}
          onPress={() => change([...milestones, { orders: '', points: '' }])}
        />
      )}
    </>
  );
}

/** The draft's figures, a section at a time. */
export function TermsFields({ form }) {
  const { t } = useTranslation();
  const [section, setSection] = useState(tierAfter(STARTING_TIER));
  const flexBasis = useLargeText() ? '100%' : '45%';
  const isTier = (name) => TIER_NAMES.includes(name);
  const options = Object.keys(SECTIONS).map((value) => ({
    value,
    label: t(isTier(value) ? `common.tiers.${value}` : `staff.terms.sections.${value}`),
  }));
  return (
    <>
      <Chips wrap label={t('staff.menu')} options={options} value={section} onChange={setSection} />
      <Hint>{t(`staff.terms.hints.${isTier(section) ? 'tier' : section}`)}</Hint>
      {section === 'milestones' && <Milestones form={form} />}
      <Row wrap align="flex-start">
        {SECTIONS[section].map((name) => (
          <Stack key={name} style={{ flexGrow: 1, flexBasis }}>
            <Figure {...{ form, name }} />
          </Stack>
        ))}
      </Row>
    </>
  );
}
