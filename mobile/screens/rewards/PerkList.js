import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Text } from '../../components';
import { perksOf } from './perks';

export function PerkList({ terms, tier, onGradient, gap = 10, style }) {
  const { t } = useTranslation();
  return (
    <Stack role="list" gap={gap} style={style}>
      {perksOf(t, terms, tier).map(({ icon, text }) => (
        <Row key={icon} role="listitem">
          <Icon name={icon} size={18} color={onGradient ? 'onPrimary' : 'link'} />
          <Text color={onGradient ? 'onPrimary' : 'text'} grow>
            {text}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
