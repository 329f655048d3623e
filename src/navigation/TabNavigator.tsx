import {sumAmounts} from '@nightjar/domain';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {DiscoverScreen} from '../components/Discover/DiscoverScreen';
import {MapScreen} from '../components/Map/MapScreen';
import {NightsScreen} from '../components/Nights/NightsScreen';
import {ProfileScreen} from '../components/Profile/ProfileScreen';
import {
  Badge,
  Icon,
  Text,
  Touchable,
  type IconName,
} from '../components/shared';
import {StatsScreen} from '../components/Stats/StatsScreen';
import {createThemedStyles} from '../context/ThemeContext';
import {useInvites} from '../hooks/useInvites';
import {useNights} from '../hooks/useNights';
import {radii, spacing} from '../theme/tokens';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

/** The home indicator fills only part of its inset; Android's navigation bar fills all of it. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : spacing.sm;

const TABS: {
  name: keyof TabParamList;
  icon: IconName;
  component: ComponentType;
}[] = [
  {name: 'Discover', icon: 'compass', component: DiscoverScreen},
  {name: 'Map', icon: 'mapLocationDot', component: MapScreen},
  {name: 'Nights', icon: 'moon', component: NightsScreen},
  {name: 'Stats', icon: 'chartSimple', component: StatsScreen},
  {name: 'Profile', icon: 'user', component: ProfileScreen},
];

const renderTabBar = (props: BottomTabBarProps): ReactNode => (
  <TabBar {...props} />
);

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TABS.map(({name, component}) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

function useNightsBadgeCount(): number {
  const inviteCount = useInvites().data?.length ?? 0;
  const {live = [], upcoming = [], past = []} = useNights().data ?? {};
  return (
    inviteCount +
    sumAmounts([...live, ...upcoming, ...past].map(night => night.unreadCount))
  );
}

function TabBar({state, navigation, insets}: BottomTabBarProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const nightsBadgeCount = useNightsBadgeCount();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, 0)},
      ]}>
      {TABS.map(({name, icon}, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'muted';
        const label = t(`tabs.${name}`);
        const count = name === 'Nights' ? nightsBadgeCount : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={
              count > 0 ? t('common.withBadge', {label, count}) : label
            }
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={icon} size={20} color={color} />
              <Badge count={count} />
            </View>
            <Text
              variant="micro"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  selectedPill: {backgroundColor: colors.accentTint},
}));
