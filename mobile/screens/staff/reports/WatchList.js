import { useTranslation } from 'react-i18next';
import { useRead } from '../../../api/hooks';
import { SLOW_CHANGING } from '../../../api/reports';
import { Beside, Card, Chip, EmptyState, QueryState, Row, Stack, Text } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { space, useLargeText } from '../../../theme';
import { formatAed } from '../../../utils/format';
import { TabPage } from '../frame/layout';
import { person } from '../queue/people';
import { Hint } from './figures';

function Finding({ reasons, stakeAed, accounts, accountCount }) {
  const { t } = useTranslation();
  const unnamed = accountCount - accounts.length;
  const align = useLargeText() ? 'start' : 'end';
  const stake = (
    <Stack gap={0}>
      <Text bold align={align}>
        {formatAed(stakeAed)}
      </Text>
      <Hint align={align}>{t('staff.watch.atStake')}</Hint>
    </Stack>
  );
  return (
    <Card role="article" edge="brand" padding={14} gap={space.xs}>
      <Beside align="flex-start" end={stake}>
        {reasons.map(({ reason, count: figure }) => (
          <Text key={reason} bold>
            {t(`staff.watch.reasons.${reason}`, { figure })}
          </Text>
        ))}
      </Beside>
      <Row wrap gap={space.sm} style={{ rowGap: 0 }}>
        {accounts.map(({ id, suspended, ...account }) => (
          <Chip
            key={id}
            icon={suspended ? 'pause-circle' : 'person-outline'}
            label={[person(t, account).title, suspended && t('staff.suspension.suspended')]
              .filter(Boolean)
              .join(t('common.separator'))}
            onPress={() => openScreen('StaffShopper', { id })}
          />
        ))}
        {unnamed > 0 && <Hint>{t('staff.watch.others', { figure: unnamed })}</Hint>}
      </Row>
    </Card>
  );
}

export function WatchList() {
  const { t } = useTranslation();
  return (
    <TabPage>
      <Text color="quiet">{t('staff.watch.text')}</Text>
      <QueryState query={useRead('/staff/watch-list', SLOW_CHANGING)}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((finding) => <Finding key={finding.id} {...finding} />)
          ) : (
            <EmptyState
              icon="eye-outline"
              title={t('staff.watch.empty')}
              text={t('staff.watch.emptyText')}
            />
          )
        }
      </QueryState>
    </TabPage>
  );
}
