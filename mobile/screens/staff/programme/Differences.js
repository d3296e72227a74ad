import { useTranslation } from 'react-i18next';
import { termsDifferences } from '../../../../rules/terms.js';
import { Icon, Row, Stack, Text } from '../../../components';
import { space } from '../../../theme';
import { Hint } from '../reports/figures';
import { figureLabel, figureText } from './wording';

/** Each figure that differs between two terms, from what it was to what it becomes. */
export function Differences({ from, to }) {
  const { t } = useTranslation();
  const differences = termsDifferences(from, to);
  if (differences.length === 0) return <Text color="quiet">{t('staff.terms.same')}</Text>;
  return (
    <Stack role="list" gap={space.sm}>
      {differences.map(({ path, before, after }) => (
        <Stack key={path} role="listitem" gap={0}>
          <Hint>{figureLabel(t, path)}</Hint>
          <Row wrap gap={space.sm} style={{ rowGap: 0 }}>
            <Text color="quiet" style={{ flexShrink: 1, textDecorationLine: 'line-through' }}>
              {figureText(t, path, before)}
            </Text>
            <Icon name="arrow-forward" size={16} color="quiet" />
            <Text bold color="link" style={{ flexShrink: 1 }}>
              {figureText(t, path, after)}
            </Text>
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}
