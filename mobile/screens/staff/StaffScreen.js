import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RoundButton, Row, Screen, Sheet, Stack, Text } from '../../components';
import { useWide } from './frame/layout';
import { Rail, rememberRail } from './frame/Rail';
import { staffScreen } from './frame/staffScreen';
import { TabList } from './frame/TabList';
import { total, useTabCounts } from './frame/tabs';
import { SECTIONS, TABS } from './sections';

/** The tabs stand beside their content in a wide window, and in a sheet on a phone. */
export default staffScreen(function Console({ navigation, route }) {
  const { t } = useTranslation();
  const wide = useWide();
  const counts = useTabCounts();
  const waiting = total(counts);
  const [menuOpen, setMenuOpen] = useState(false);
  const rail = useRef();
  const tab = Object.keys(TABS).find((name) => name === route.params?.tab) ?? 'overview';
  const { Content } = TABS[tab];

  function openTab(chosen) {
    setMenuOpen(false);
    rememberRail(rail);
    // A step of its own, so that Back returns to the tab before.
    if (chosen !== tab) navigation.push('Staff', { tab: chosen });
  }

  function leave() {
    setMenuOpen(false);
    navigation.popToTop();
  }

  const tabs = (
    <>
      <TabList sections={SECTIONS} current={tab} counts={counts} onChoose={openTab} />
      <Button small kind="plain" title={t('staff.toShop')} onPress={leave} />
    </>
  );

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
        {wide && <Rail scroller={rail}>{tabs}</Rail>}
        <Stack grow gap={0}>
          <Content tabs={TABS} openTab={openTab} />
        </Stack>
      </Row>
      <Sheet visible={menuOpen} title={t('staff.menu')} onClose={() => setMenuOpen(false)}>
        {tabs}
      </Sheet>
    </Screen>
  );
});
