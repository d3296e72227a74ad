import { useTranslation } from 'react-i18next';
import { space } from '../../theme';
import { Row, Stack } from '../layout';
import { Text } from '../Text';

/** A label above any control, with its error or hint below. */
export function Field({ label, optional, hint, error, grow, children }) {
  const { t } = useTranslation();
  return (
    <Stack gap={6} grow={grow}>
      <Row gap={space.sm} wrap>
        <Text bold>{label}</Text>
        {optional && (
          <Text variant="caption" color="quiet">
            {t('common.optional')}
          </Text>
        )}
      </Row>
      {children}
      {error ? (
        <Text variant="caption" color="bad" role="alert">
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="caption" color="quiet">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}
