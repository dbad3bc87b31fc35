import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Layers from 'lucide-react-native/icons/layers';
import Shirt from 'lucide-react-native/icons/shirt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { type Glyph, TabBar } from '@/components';
import { OutfitsScreen } from '@/screens/outfits/OutfitsScreen';
import { PlannerScreen } from '@/screens/planner/PlannerScreen';
import { StylistScreen } from '@/screens/stylist/StylistScreen';
import { WardrobeScreen } from '@/screens/wardrobe/WardrobeScreen';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, Glyph> = {
  Wardrobe: Shirt,
  Outfits: Layers,
  Stylist: Sparkles,
  Planner: CalendarDays,
};

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <Bar {...props} />}>
      <Tab.Screen name="Wardrobe" component={WardrobeScreen} />
      <Tab.Screen name="Outfits" component={OutfitsScreen} />
      <Tab.Screen name="Stylist" component={StylistScreen} />
      <Tab.Screen name="Planner" component={PlannerScreen} />
    </Tab.Navigator>
  );
}

function Bar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const tabs = (state.routeNames as (keyof TabRoutes)[]).map(name => ({
    icon: ICONS[name],
    label: t(`tabs.${name}`),
    testID: `tab-${name.toLowerCase()}`,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar label={t('appName')} tabs={tabs} index={state.index} />;
}
