import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { RoundButton, Row, Screen, Sheet, Stack, Text } from '../../components';
import { space } from '../../theme';
import { Categories } from './catalogue/Categories';
import { CsvFiles } from './catalogue/CsvFiles';
import { Products } from './catalogue/Products';
import { useWide } from './frame/layout';
import { staffScreen } from './frame/staffScreen';
import { TabList } from './frame/TabList';
import { total, useTabCounts } from './frame/tabs';
import { Cards } from './orders/Cards';
import { Orders } from './orders/Orders';
import { Returns } from './returns/Returns';
import { Campaigns } from './shoppers/Campaigns';
import { Shoppers } from './shoppers/Shoppers';
import { Withdrawals } from './shoppers/Withdrawals';
import { Applications } from './support/Applications';
import { Tickets } from './support/Tickets';
import { Log } from './tabs/Log';
import { Overview } from './tabs/Overview';
import { Settings } from './tabs/Settings';

const CONTENTS = {
  overview: Overview,
  orders: Orders,
  returns: Returns,
  withdrawals: Withdrawals,
  tickets: Tickets,
  applications: Applications,
  cards: Cards,
  shoppers: Shoppers,
  campaigns: Campaigns,
  products: Products,
  categories: Categories,
  csv: CsvFiles,
  settings: Settings,
  log: Log,
};

/** The tabs stand beside their content in a wide window, and in a sheet on a phone. */
export default staffScreen(function Console({ navigation, route }) {
  const { t } = useTranslation();
  const wide = useWide();
  const counts = useTabCounts();
  const waiting = total(counts);
  const [menuOpen, setMenuOpen] = useState(false);
  const tab = Object.keys(CONTENTS).find((name) => name === route.params?.tab) ?? 'overview';
  const Content = CONTENTS[tab];

  function openTab(chosen) {
    setMenuOpen(false);
    navigation.setParams({ tab: chosen });
  }
  const tabs = <TabList current={tab} counts={counts} onChoose={openTab} />;

  return (
    <Screen
      gradient
      wide
      scroll={false}
      heading={
        <Stack gap={0}>
          <Text variant="caption" color="onPrimaryQuiet" maxFontSizeMultiplier={1.4}>
            {t('staff.title')}
          </Text>
          <Text
            variant={wide ? 'heading' : 'large'}
            bold
            role="heading"
            color="onPrimary"
            maxFontSizeMultiplier={1.4}
          >
            {t(`staff.tabs.${tab}`)}
          </Text>
        </Stack>
      }
      actions={
        !wide && (
          <RoundButton
            glass
            icon="menu"
            label={t('staff.menu')}
            count={waiting}
            onPress={() => setMenuOpen(true)}
          />
        )
      }
    >
      <Row grow gap={0} align="stretch">
        {wide && (
          <ScrollView style={styles.rail} contentContainerStyle={styles.railContent}>
            {tabs}
          </ScrollView>
        )}
        <Stack grow gap={0}>
          <Content openTab={openTab} />
        </Stack>
      </Row>
      <Sheet visible={menuOpen} title={t('staff.menu')} onClose={() => setMenuOpen(false)}>
        {tabs}
      </Sheet>
    </Screen>
  );
});

const styles = StyleSheet.create({
  rail: { flexGrow: 0, width: 224 },
  railContent: { paddingVertical: space.page, paddingStart: space.page },
});
