import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {HomeScreen} from '@/features/home/ui/HomeScreen';
import {CourierSettingsScreen} from '@/features/settings/ui/CourierSettingsScreen';
import {StatementScreen} from '@/features/statement/ui/StatementScreen';
import type {TabRoutes} from '@/shared/navigation/routes';
import {createThemedStyles} from '@/shared/theme/theme';
import {spacing} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  {name: 'HomeTab', labelKey: 'tabs.home', icon: House, component: HomeScreen},
  {name: 'StatementTab', labelKey: 'tabs.statement', icon: Wallet, component: StatementScreen},
  {name: 'SettingsTab', labelKey: 'tabs.settings', icon: Settings, component: CourierSettingsScreen},
] as const;

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
      {TABS.map(({name, component}) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

// The library's own bar has a fixed height, which clips large text.
function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {TABS.map(({name, labelKey, icon}, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'onPrimaryContainer' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}>
            <Icon icon={icon} size={24} color={color} />
            <Text variant="caption" weight="medium" color={color}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {flexDirection: 'row', borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.card},
  tab: {flex: 1, alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs},
}));
