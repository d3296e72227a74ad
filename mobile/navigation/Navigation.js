import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { markReadAhead } from '../api/cache';
import { useLanguage } from '../stores/language';
import { useSession, useSignedIn } from '../stores/session';
import { useColors } from '../theme';
import { Overlays } from './deferred';
import { navigationRef } from './open';
import { linking, onboardingRoutes, stackRoutes, tabRoutes } from './routes';
import { TabBar } from './TabBar';

// Off by default on the web, where the tabs out of view would stay within the keyboard's reach.
if (!screensEnabled()) enableScreens();

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const OPTIONS = { headerShown: false };

const screensOf = (Navigator, routes) =>
  routes.map(({ name, component }) => (
    <Navigator.Screen key={name} name={name} component={component} />
  ));

function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={OPTIONS}
      backBehavior="history"
      tabBar={(bar) => <TabBar {...bar} />}
    >
      {screensOf(Tab, tabRoutes)}
    </Tab.Navigator>
  );
}

const signedInRoutes = [{ name: 'Tabs', component: Tabs }, ...stackRoutes];

export function Navigation() {
  const { t } = useTranslation();
  const { direction } = useLanguage();
  const colors = useColors();
  const signedIn = useSignedIn();
  // Going straight from one account to another starts the screens and the overlays afresh.
  const { token } = useSession();
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => markReadAhead(false)}
      direction={direction}
      linking={linking(signedIn)}
      documentTitle={{ formatter: () => t('common.appName') }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
    >
      <Stack.Navigator screenOptions={OPTIONS}>
        <Stack.Group navigationKey={token ?? undefined}>
          {screensOf(Stack, signedIn ? signedInRoutes : onboardingRoutes)}
        </Stack.Group>
      </Stack.Navigator>
      <Overlays key={token} signedIn={signedIn} />
    </NavigationContainer>
  );
}
