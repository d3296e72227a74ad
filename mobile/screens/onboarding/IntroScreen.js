import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { POINTS_PER_AED, pointsToAed } from '../../../rules/points.js';
import {
  Button,
  Column,
  Gradient,
  LanguageChoice,
  Notice,
  Row,
  Stack,
  Tappable,
  Text,
} from '../../components';
import { StatusBarInView } from '../../components/Screen';
import { Swipeable } from '../../components/Swipeable';
import { WriteNotices } from '../../components/WriteNotices';
import { useArrival } from '../../stores/arrival';
import { useSession } from '../../stores/session';
import { radius, size, space, themedStyles } from '../../theme';
import { Backdrop, ClimbArt, CompareArt, EarnArt } from './art';

const SLIDES = [
  { name: 'compare', Art: CompareArt, gradient: 'scout' },
  { name: 'earn', Art: EarnArt, gradient: 'guard' },
  { name: 'climb', Art: ClimbArt, gradient: 'queen' },
];
const FIGURES = {
  points: POINTS_PER_AED,
  worth: pointsToAed(POINTS_PER_AED),
};

export default function IntroScreen({ navigation }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const styles = useStyles();
  const { wasRefused } = useSession();
  const { referralCode } = useArrival();
  const [shown, setShown] = useState(0);
  const { name, Art, gradient } = SLIDES[shown];

  const turn = (step) => setShown((shown + step + SLIDES.length) % SLIDES.length);

  function lookAround() {
    useArrival.setState({ isBrowsing: true });
    navigation.navigate('Tabs');
  }

  return (
    <View style={{ flex: 1, paddingBottom: bottom + space.page }}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
        <StatusBarInView light />
        <Swipeable style={styles.carousel} onSwipe={turn}>
          <Gradient name={gradient} style={[styles.stage, { paddingTop: top + space.lg }]}>
            <Backdrop />
            <Text variant="title" color="onPrimary" role="heading" align="center">
              {t('common.appName')}
            </Text>
            <View aria-hidden style={styles.art}>
              <Art />
            </View>
          </Gradient>
          <Column aria-live="polite" style={styles.words}>
            <Text variant="title" role="heading" aria-level={2} align="center">
              {t(`onboarding.${name}.title`)}
            </Text>
            <Text color="quiet" align="center">
              {t(`onboarding.${name}.text`, FIGURES)}
            </Text>
          </Column>
        </Swipeable>
        <Row gap={0} justify="center">
          {SLIDES.map((slide, index) => (
            <Tappable
              key={slide.name}
              label={t('onboarding.slide', { number: index + 1, total: SLIDES.length })}
              onPress={() => setShown(index)}
              style={styles.dotTarget}
            >
              <View style={[styles.dot, index === shown && styles.shownDot]} />
            </Tappable>
          ))}
        </Row>
      </ScrollView>
      <Column style={styles.actions}>
        <Stack gap={space.page}>
          {wasRefused && <Notice text={t('errors.not_signed_in')} />}
          {referralCode !== '' && <Notice icon="gift" text={t('onboarding.invited')} />}
          <WriteNotices />
          <LanguageChoice />
          <Stack gap={space.xs}>
            <Button title={t('onboarding.start')} onPress={() => navigation.navigate('SignIn')} />
            <Button small kind="plain" title={t('onboarding.lookAround')} onPress={lookAround} />
          </Stack>
        </Stack>
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flexGrow: 1 },
  carousel: { flexGrow: 1 },
  stage: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingBottom: space.lg,
    borderBottomLeftRadius: 40,
    borderBottomRightRadius: 40,
  },
  art: {
    flexGrow: 1,
    minHeight: 230,
    marginTop: space.gap,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: {
    minHeight: 128,
    gap: space.sm,
    paddingTop: space.lg + space.xs,
    paddingHorizontal: space.lg,
  },
  dotTarget: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 22, height: 6, borderRadius: radius.pill, backgroundColor: colors.line },
  shownDot: { width: 36, backgroundColor: colors.primary },
  actions: { paddingHorizontal: space.page, paddingTop: space.sm },
}));
