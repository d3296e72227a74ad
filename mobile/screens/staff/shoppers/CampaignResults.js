import { useTranslation } from 'react-i18next';
import { useRead } from '../../../api/hooks';
import { staffUrl } from '../../../api/staff';
import { Row, Stack, Text } from '../../../components';
import { radius, space, useColors } from '../../../theme';
import { formatAed, formatNumber } from '../../../utils/format';

/** What a campaign has brought and cost so far. Its frame is there before its figures are. */
export function CampaignResults({ id }) {
  const { t } = useTranslation();
  const { page } = useColors();
  const { data, isError } = useRead(`${staffUrl('campaigns', id)}/results`);
  const figures = {
    orders: data && formatNumber(data.orders),
    sales: data && formatAed(data.salesAed),
    extra: data && formatAed(data.extraPointsAed),
  };
  return (
    <Stack
      gap={space.xs}
      style={{ padding: space.gap, borderRadius: radius.md, backgroundColor: page }}
    >
      <Row wrap align="flex-start" justify="space-between" style={{ maxWidth: 480 }}>
        {Object.entries(figures).map(([name, figure]) => (
          <Stack key={name} gap={0}>
            <Text bold color={name === 'extra' ? 'points' : 'text'}>
              {figure ?? '–'}
            </Text>
            <Text variant="caption" color="quiet">
              {t(`staff.campaigns.results.${name}`)}
            </Text>
          </Stack>
        ))}
      </Row>
      <Text variant="caption" color="quiet">
        {t(`staff.campaigns.results.${isError && !data ? 'failed' : 'note'}`)}
      </Text>
    </Stack>
  );
}
