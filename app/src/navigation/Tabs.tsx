import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Images from 'lucide-react-native/icons/images';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { type Glyph, TabBar } from '@/components';
import { LooksScreen } from '@/screens/looks/LooksScreen';
import { WardrobeScreen } from '@/screens/wardrobe/WardrobeScreen';
import type { TabRoutes } from './routes';

const TABS: { name: keyof TabRoutes; icon: Glyph; screen: ComponentType }[] = [
  { name: 'Wardrobe', icon: Shirt, screen: WardrobeScreen },
  { name: 'Looks', icon: Images, screen: LooksScreen },
];

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <Bar {...props} />}>
      {TABS.map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}

function Bar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const tabs = TABS.map(({ name, icon }) => ({
    icon,
    label: t(`tabs.${name}`),
    testID: `tab-${name.toLowerCase()}`,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar label={t('appName')} tabs={tabs} index={state.index} />;
}
