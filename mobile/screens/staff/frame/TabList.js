import { useTranslation } from 'react-i18next';
import { CountBadge, Icon, Row, Stack, Tappable, Text } from '../../../components';
import { radius, size, space, themedStyles } from '../../../theme';

export function TabList({ sections, current, counts, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function tab({ name, icon }) {
    const chosen = name === current;
    return (
      <Tappable key={name} role="tab" aria-selected={chosen} onPress={() => onChoose(name)}>
        <Row style={[styles.tab, chosen && styles.chosen]}>
          <Icon name={icon} color={chosen ? 'link' : 'quiet'} />
          <Text grow bold={chosen} color={chosen ? 'link' : 'text'}>
            {t(`staff.tabs.${name}`)}
          </Text>
          <CountBadge count={counts[name]} style={styles.count} />
        </Row>
      </Tappable>
    );
  }

  return (
    <Stack>
      {Object.entries(sections).map(([section, tabs]) => (
        <Stack key={section} gap={space.xs}>
          <Text variant="caption" bold color="quiet" style={styles.section}>
            {t(`staff.sections.${section}`)}
          </Text>
          <Stack
            role="tablist"
            aria-label={t(`staff.sections.${section}`)}
            aria-orientation="vertical"
            gap={0}
          >
            {tabs.map(tab)}
          </Stack>
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  tab: { minHeight: size.target, paddingHorizontal: space.gap, borderRadius: radius.md },
  section: { paddingHorizontal: space.gap },
  chosen: { backgroundColor: colors.tint },
  count: { position: 'relative', top: 0, end: 0 },
}));
