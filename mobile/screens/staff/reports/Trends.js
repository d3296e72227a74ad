import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { monthStart } from '../../../../rules/months.js';
import { STARTING_TIER, TIER_NAMES } from '../../../../rules/tiers.js';
import { Chips } from '../../../components';
import { formatMonth, formatNumber, formatPercent } from '../../../utils/format';
import { Panel, Split } from '../frame/layout';
import { ColumnChart, Hint } from './figures';

function Trend({ name, months, figure, show = formatNumber, color, children }) {
  const { t } = useTranslation();
  const columns = months.map((month) => {
    const value = figure(month);
    const text = value === null ? '–' : show(value);
    return { label: formatMonth(monthStart(month.month)), value, text };
  });
  return (
    <Panel title={t(`staff.trends.${name}.title`)}>
      <Hint>{t(`staff.trends.${name}.text`)}</Hint>
      {children}
      <ColumnChart {...{ columns, color }} />
    </Panel>
  );
}

const percentOrderingAgain = ({ newScouts: { ordered, orderedAgain } }) =>
  ordered ? Math.round((100 * orderedAgain) / ordered) : null;

export function Trends({ months }) {
  const { t } = useTranslation();
  const [tier, setTier] = useState(STARTING_TIER);
  // A column has room for five digits.
  const unit = months.some(({ liabilityAed }) => liabilityAed >= 100_000) ? 1_000 : 1;
  return (
    <Split>
      <>
        <Trend name="members" months={months} figure={({ members }) => members[tier]}>
          <Chips
            wrap
            label={t('staff.trends.members.title')}
            options={TIER_NAMES.map((value) => ({ value, label: t(`common.tiers.${value}`) }))}
            value={tier}
            onChange={setTier}
          />
        </Trend>
        <Trend name="promotions" months={months} figure={({ promotions }) => promotions} />
      </>
      <>
        <Trend name="again" months={months} figure={percentOrderingAgain} show={formatPercent} />
        <Trend
          name={unit === 1 ? 'liability' : 'liabilityInThousands'}
          months={months}
          color="pointsFill"
          figure={({ liabilityAed }) => Math.round(liabilityAed / unit)}
        />
      </>
    </Split>
  );
}
