import { useTranslation } from 'react-i18next';
import { CountBadge, Icon, Row, Stack, Tappable, Text } from '../../../components';
import { radius, size, space, themedStyles } from '../../../theme';
import { TABS } from './tabs';

export function TabList({ current, counts, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack role="tablist" aria-orientation="vertical" gap={2}>
      {Object.entries(TABS).map(([tab, icon]) => {
        const chosen = tab === current;
        return (
          <Tappable key={tab} role="tab" aria-selected={chosen} onPress={() => onChoose(tab)}>
            <Row style={[styles.tab, chosen && styles.chosen]}>
              <Icon name={icon} color={chosen ? 'link' : 'quiet'} />
              <Text grow bold={chosen} color={chosen ? 'link' : 'text'}>
                {t(`staff.tabs.${tab}`)}
              </Text>
              <CountBadge count={counts[tab]} style={styles.count} />
            </Row>
          </Tappable>
        );
      })}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  tab: { minHeight: size.target, paddingHorizontal: space.gap, borderRadius: radius.md },
  chosen: { backgroundColor: colors.tint },
  count: { position: 'relative', top: 0, end: 0 },
}));
