import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Compass from 'lucide-react-native/icons/compass';
import Link from 'lucide-react-native/icons/link';
import Scissors from 'lucide-react-native/icons/scissors';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { hasUnconfirmedEmail } from '../components/account/UnconfirmedEmailCard';
import { MyLinksScreen } from '../screens/links/MyLinksScreen';
import { ExploreScreen } from '../screens/posts/ExploreScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShortenScreen } from '../screens/shorten/ShortenScreen';
import { useSession } from '../services/providers/SessionProvider';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen
        name="Shorten"
        component={ShortenScreen}
        // Not lazy: it receives shared links even if a deep link opened another tab.
        options={{ title: t('common.tabs.shorten'), icon: Scissors, lazy: false }}
      />
      <Tabs.Screen
        name="MyLinks"
        component={MyLinksScreen}
        options={{ title: t('common.tabs.myLinks'), icon: Link }}
      />
      <Tabs.Screen
        name="Explore"
        component={ExploreScreen}
        options={{ title: t('common.tabs.explore'), icon: Compass }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{
          title: t('common.tabs.settings'),
          icon: Settings,
          notice: hasUnconfirmedEmail(user) ? t('account.confirmEmail.prompt') : undefined,
        }}
      />
    </Tabs.Navigator>
  );
}
