import { useTranslation } from 'react-i18next';
import { TIER_NAMES } from '../../../../rules/tiers.js';
import {
  Divider,
  Notice,
  ProgressBar,
  QueryState,
  Row,
  Stack,
  Text,
  TierBadge,
} from '../../../components';
import { space, useLargeText } from '../../../theme';
import { formatAed, formatNumber, formatPercent } from '../../../utils/format';
import { Panel } from '../frame/layout';
import { FigureCard, FigureCards, Hint } from '../reports/figures';
import { SpreadChart } from './SpreadChart';

const Subheading = (props) => <Text bold role="heading" aria-level={3} {...props} />;

function Headlines({ replay: { actual, draft }, isChanged }) {
  const { t } = useTranslation();
  const compared = (show) => ({
    value: show(draft),
    detail:
      isChanged &&
      t(`staff.replay.${show(actual) === show(draft) ? 'same' : 'was'}`, { figure: show(actual) }),
  });
  return (
    <FigureCards>
      {TIER_NAMES.map((tier) => (
        <FigureCard
          key={tier}
          basis="30%"
          start={<TierBadge tier={tier} size={18} />}
          label={t(`common.tiers.${tier}`)}
          {...compared(({ members }) => formatNumber(members[tier]))}
        />
      ))}
      <FigureCard
        label={t('staff.replay.cost')}
        {...compared(({ total }) => formatAed(total.amountAed))}
      />
      <FigureCard
        label={t('staff.replay.ordersToGuard')}
        {...compared(({ ordersToGuard }) => ordersToGuard ?? '–')}
      />
    </FigureCards>
  );
}

// With large text the figures go under their label, and share the whole width.
const useColumn = () => ({ width: useLargeText() ? '48%' : '32%' });

function CostRow({ label, costs, strong }) {
  const [first] = costs;
  const stacked = useLargeText();
  const column = useColumn();
  return (
    <Row wrap={stacked} align="flex-start" justify="flex-end" gap={space.sm} style={{ rowGap: 0 }}>
      <Text
        bold={strong}
        color={strong ? 'text' : 'quiet'}
        style={stacked ? { width: '100%' } : { flex: 1 }}
      >
        {label}
      </Text>
      {costs.map(({ amountAed, percentOfSales }, index) => (
        <Stack key={index} gap={0} style={column}>
          <Text bold align="end" color={amountAed === first.amountAed ? 'text' : 'link'}>
            {formatNumber(Math.round(amountAed))}
          </Text>
          {percentOfSales !== null && <Hint align="end">{formatPercent(percentOfSales)}</Hint>}
        </Stack>
      ))}
    </Row>
  );
}

function Costs({ replay, sides }) {
  const { t } = useTranslation();
  const column = useColumn();
  const rows = replay.actual.costs
    .map(({ kind }, index) => ({ kind, costs: sides.map((side) => replay[side].costs[index]) }))
    .filter(({ costs }) => costs.some(({ amountAed }) => +amountAed));
  return (
    <Stack gap={space.sm}>
      <Row gap={space.sm} justify="flex-end">
        {sides.map((side) => (
          <Hint key={side} bold align="end" style={column}>
            {t(`staff.replay.${side}`)}
          </Hint>
        ))}
      </Row>
      {rows.map(({ kind, costs }) => (
        <CostRow key={kind} label={t(`staff.kinds.${kind}`)} costs={costs} />
      ))}
      <Divider />
      <CostRow
        strong
        label={t('staff.overview.total')}
        costs={sides.map((side) => replay[side].total)}
      />
    </Stack>
  );
}

function Outcome({ replay, isOutOfDate }) {
  const { t } = useTranslation();
  const { actual, draft, understatedBonuses } = replay;
  const isChanged = JSON.stringify(actual) !== JSON.stringify(draft);
  const sides = isChanged ? ['actual', 'draft'] : ['actual'];
  return (
    <Stack aria-busy={isOutOfDate} style={isOutOfDate && { opacity: 0.35 }}>
      <Headlines {...{ replay, isChanged }} />
      {actual.ordersToGuard !== null && <Hint>{t('staff.replay.ordersHint', actual)}</Hint>}
      {understatedBonuses.map((type) => (
        <Notice
          key={type}
          text={t('staff.replay.understated', { bonus: t(`staff.kinds.${type}`) })}
        />
      ))}
      <Subheading>{t('staff.replay.spread')}</Subheading>
      <SpreadChart {...{ replay, sides }} />
      <Subheading>{t('staff.replay.costs')}</Subheading>
      <Hint>{t('staff.replay.costsHint', actual)}</Hint>
      <Costs {...{ replay, sides }} />
    </Stack>
  );
}

export function ReplayProgress({ percent }) {
  const { t } = useTranslation();
  const label = t('staff.replay.progress', { percent });
  return (
    <Stack gap={space.xs}>
      <ProgressBar value={percent / 100} label={label} />
      <Hint>{label}</Hint>
    </Stack>
  );
}

/** `isBehind` is true while the draft on screen is not the one that was replayed. */
export function Replay({ query, percent, isBehind }) {
  const { t } = useTranslation();
  return (
    <Panel title={t('staff.replay.title')}>
      <Text color="quiet">{t('staff.replay.text')}</Text>
      {query.isFetching && percent > 0 && <ReplayProgress percent={percent} />}
      <QueryState query={query}>
        {(replay) => <Outcome replay={replay} isOutOfDate={isBehind || query.isPlaceholderData} />}
      </QueryState>
    </Panel>
  );
}
