import { useNavigation, useRoute } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnScreen } from '../hooks/useOnScreen';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { TAB_ICONS } from '../navigation/open';
import { radius, size, space, themedStyles } from '../theme';
import { RoundButton } from './Button';
import { Gradient } from './Card';
import { Column, Row } from './layout';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';
import { ToastHost } from './toast';
import { WriteNotices } from './WriteNotices';

/**
 * The frame of every screen. With `gradient` (true, or a tier) the header is coloured, and `hero`
 * goes on that colour. `scroll={false}` is for a screen whose child is a list.
 */
export function Screen({
  title,
  heading,
  actions,
  gradient,
  hero,
  footer,
  scroll = true,
  refreshable,
  wide,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isTab = useRoute().name in TAB_ICONS;
  const refreshControl = usePullToRefresh();
  const homeBar = isTab ? 0 : bottom;
  const Ground = gradient ? Gradient : View;
  const ground = gradient && { name: gradient === true ? 'header' : gradient, level: true };

  const heroBlock = hero && (
    <Ground {...ground} style={styles.heroGround}>
      <Column wide={wide} style={styles.hero}>
        {hero}
      </Column>
    </Ground>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBarInView light={gradient} />
      <Ground {...ground} style={{ paddingTop: top }}>
        <OfflineBanner />
        <Column wide={wide}>
          <Header {...{ title, heading, actions }} back={!isTab} glass={Boolean(gradient)} />
          <WriteNotices style={styles.notices} />
        </Column>
      </Ground>
      <View style={styles.grow}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshable ? refreshControl : undefined}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : homeBar }}
          >
            {heroBlock}
            <Column wide={wide} style={[styles.body, !gradient && styles.underPlainHeader]}>
              {children}
            </Column>
          </ScrollView>
        ) : (
          <>
            {heroBlock}
            <Column wide={wide} style={{ flex: 1, marginBottom: footer ? 0 : homeBar }}>
              {children}
            </Column>
          </>
        )}
        <ToastsInView />
      </View>
      {Boolean(footer) && (
        <View style={[styles.footerGround, { paddingBottom: isTab ? space.gap : homeBar }]}>
          <Column wide={wide} style={styles.footer}>
            {footer}
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** Apart from the frame, so that a change of screen redraws only this. */
export function StatusBarInView({ light }) {
  return useOnScreen() ? <StatusBar style={light ? 'light' : 'auto'} /> : null;
}

function ToastsInView() {
  return useOnScreen() ? <ToastHost /> : null;
}

function Header({ title, heading, actions, back, glass }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      {back && (
        <RoundButton
          icon="arrow-back"
          label={t('common.back')}
          glass={glass}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.grow}>
        {heading ??
          (Boolean(title) && (
            <Text
              variant={back ? 'heading' : 'title'}
              role="heading"
              color={glass ? 'onPrimary' : 'text'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          ))}
      </View>
      {actions}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: size.target + 2 * space.gap,
    paddingHorizontal: space.page,
    paddingVertical: space.gap,
  },
  grow: { flex: 1 },
  notices: { paddingHorizontal: space.page, paddingBottom: space.gap },
  heroGround: { borderBottomLeftRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
  hero: { gap: space.gap, paddingHorizontal: space.page, paddingBottom: space.lg },
  body: { flexGrow: 1, gap: space.gap, padding: space.page, paddingBottom: space.xl },
  underPlainHeader: { paddingTop: space.xs },
  footerGround: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  footer: { gap: space.sm, paddingHorizontal: space.page, paddingVertical: space.gap },
}));
