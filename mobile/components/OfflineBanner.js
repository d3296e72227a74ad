import { useTranslation } from 'react-i18next';
import { useOnline } from '../api/connection';
import { space, useColors } from '../theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const colors = useColors();
  if (useOnline()) return null;
  return (
    <Row
      role="alert"
      justify="center"
      gap={space.sm}
      style={{
        backgroundColor: colors.text,
        paddingVertical: space.sm,
        paddingHorizontal: space.page,
      }}
    >
      <Icon name="cloud-offline" size={16} color="page" />
      <Text variant="caption" bold color="page" style={{ flexShrink: 1 }}>
        {t('common.offline')}
      </Text>
    </Row>
  );
}
