import { useTranslation } from 'react-i18next';
import { Card, SectionTitle, Stack, Text } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { formatAed } from '../../../utils/format';
import { GainTiles } from './GainTiles';

export function GainsCard({ gains }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('rewards.gains.title')} />
      <Card>
        <Stack gap={0}>
          <Text variant="title">{formatAed(gains.totalAed)}</Text>
          <Text variant="caption" color="quiet">
            {t('rewards.gains.total')}
          </Text>
        </Stack>
        <GainTiles gains={gains} onChoose={(part) => openScreen('Gains', { part })} />
      </Card>
    </>
  );
}
