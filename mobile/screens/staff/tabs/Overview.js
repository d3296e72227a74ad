import { useTranslation } from 'react-i18next';
import { sum } from '../../../../rules/money.js';
import { useRead } from '../../../api/hooks';
import { SLOW_CHANGING } from '../../../api/reports';
import { useWaiting } from '../../../api/staff';
import {
  Card,
  Divider,
  FigureRow,
  IconTile,
  ProgressBar,
  QueryState,
  Row,
  SectionTitle,
  Stack,
  Text,
  TierBadge,
} from '../../../components';
import { badgeText } from '../../../components/Pill';
import { space } from '../../../theme';
import { formatAed, formatNumber, formatPoints, ltr } from '../../../utils/format';
import { Panel, Split, TabPage, useWide } from '../frame/layout';
import { total } from '../frame/tabs';
import { Trends } from '../reports/Trends';

function Waiting({ waiting, tabs, openTab }) {
  const { t } = useTranslation();
  const minWidth = useWide() ? '13%' : '48.5%';
  return (
    <Row wrap align="stretch" gap={space.sm}>
      {Object.entries(waiting).map(([tab, counts]) => (
        <Card
          key={tab}
          gap={space.xs}
          padding={10}
          style={{ flexGrow: 1, minWidth }}
          onPress={() => openTab(tab)}
        >
          <Row justify="space-between" gap={space.xs}>
            <IconTile name={tabs[tab].icon} size={36} tone={total(counts) ? 'brand' : 'neutral'} />
            <Text variant="title" color={total(counts) ? 'link' : 'quiet'}>
              {ltr(badgeText(total(counts)))}
            </Text>
          </Row>
          <Text variant="caption" bold>
            {t(`staff.tabs.${tab}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

function Members({ tiers }) {
  const { t } = useTranslation();
  const everyone = total(tiers.map(({ members }) => members));
  return (
    <Panel title={t('staff.overview.members')} end={<Text bold>{formatNumber(everyone)}</Text>}>
      {tiers.map(({ tier, members }) => (
        <Row key={tier}>
          <TierBadge tier={tier} />
          <Stack grow gap={space.xs}>
            <FigureRow label={t(`common.tiers.${tier}`)} value={formatNumber(members)} />
            <ProgressBar value={members / (everyone || 1)} label={t(`common.tiers.${tier}`)} />
          </Stack>
        </Row>
      ))}
    </Panel>
  );
}

function Owed({ programme }) {
  const { t } = useTranslation();
  const { pendingAed, clearedAed, walletsAed } = programme;
  return (
    <Panel title={t('staff.overview.owed')}>
      {['pending', 'cleared'].map((state) => (
        <FigureRow
          key={state}
          label={t(`staff.balances.${state}Points`)}
          detail={formatPoints(programme[`${state}Points`])}
          value={formatAed(programme[`${state}Aed`])}
        />
      ))}
      <FigureRow label={t('staff.balances.wallet')} value={formatAed(walletsAed)} />
      <Divider />
      <FigureRow
        strong
        label={t('staff.overview.total')}
        value={formatAed(sum([pendingAed, clearedAed, walletsAed]))}
      />
    </Panel>
  );
}

export function Overview({ tabs, openTab }) {
  const { t } = useTranslation();
  return (
    <TabPage>
      <SectionTitle title={t('staff.overview.waiting')} />
      <QueryState query={useWaiting()}>
        {(waiting) => <Waiting {...{ waiting, tabs, openTab }} />}
      </QueryState>
      <QueryState query={useRead('/staff/programme')}>
        {(programme) => (
          <Split>
            <Members tiers={programme.tiers} />
            <Owed programme={programme} />
          </Split>
        )}
      </QueryState>
      <QueryState query={useRead('/staff/trends', SLOW_CHANGING)}>
        {({ months }) => <Trends months={months} />}
      </QueryState>
    </TabPage>
  );
}
