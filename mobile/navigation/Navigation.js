import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { markReadAhead } from '../api/cache';
import { SignInPrompt } from '../screens/onboarding/SignInPrompt';
import { useLanguage } from '../stores/language';
import { useSessionsEnded, useSignedIn } from '../stores/session';
import { useColors } from '../theme';
import { DeferredScreen, Overlays } from './deferred';
import { ErrorBoundary } from './ErrorBoundary';
import { linking } from './linking';
import { navigationRef } from './open';
import { onboardingRoutes, stackRoutes, tabRoutes } from './routes';
import { ScreenFailure } from './ScreenFailure';
import { TabBar } from './TabBar';

// Off by default on the web, where the tabs out of view would stay within the keyboard's reach.
if (!screensEnabled()) enableScreens();

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const OPTIONS = { headerShown: false };

/** A guest sees a prompt in the screen's place, so signing in leaves them where they were going. */
function RouteScreen({ guest, component: Component = DeferredScreen, route, navigation }) {
  const signedIn = useSignedIn();
  return (
    <ErrorBoundary fallback={ScreenFailure}>
      {signedIn || guest ? <Component route={route} navigation={navigation} /> : <SignInPrompt />}
    </ErrorBoundary>
  );
}

const screensOf = (Navigator, routes) =>
  routes.map(({ name, guest, component }) => (
    <Navigator.Screen key={name} name={name}>
      {(props) => <RouteScreen {...props} guest={guest} component={component} />}
    </Navigator.Screen>
  ));

const TABS = screensOf(Tab, tabRoutes);
const STACK = screensOf(Stack, stackRoutes);
const ONBOARDING = screensOf(Stack, onboardingRoutes);

function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={OPTIONS}
      backBehavior="history"
      tabBar={(bar) => <TabBar {...bar} />}
    >
      {TABS}
    </Tab.Navigator>
  );
}

export function Navigation() {
  const { t } = useTranslation();
  const { direction } = useLanguage();
  const colors = useColors();
  const signedIn = useSignedIn();
  // Leaving an account closes its screens. Signing in closes only those of Onboarding.
  const sessionKey = String(useSessionsEnded());
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => markReadAhead(false)}
      direction={direction}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
    >
      <Stack.Navigator screenOptions={OPTIONS}>
        <Stack.Group navigationKey={sessionKey}>
          {!signedIn && ONBOARDING}
          <Stack.Screen name="Tabs" component={Tabs} />
          {STACK}
        </Stack.Group>
      </Stack.Navigator>
      <ErrorBoundary key={sessionKey}>
        <Overlays signedIn={signedIn} />
      </ErrorBoundary>
    </NavigationContainer>
  );
}
