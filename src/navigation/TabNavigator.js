import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { CountBadge } from '../components/common/Badge';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { colors, radii, spacing } from '../theme/tokens';

const Tabs = createBottomTabNavigator();

function TabButton({ name, icon, count, isSelected, onPress }) {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const color = isSelected ? colors.primary : colors.textMuted;

  return (
    <Touchable
      role="tab"
      aria-label={count ? t('tabs.labelWithCount', { label, count }) : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon icon={icon} color={color} />
        <CountBadge count={count} />
      </View>
      <AppText variant="tab" color={color} allowFontScaling={false}>
        {label}
      </AppText>
    </Touchable>
  );
}

function TabBar({ tabs, state, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name, params }, index) => (
        <TabButton
          key={name}
          name={name}
          icon={tabs[name].icon}
          count={tabs[name].count}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(name, params)}
        />
      ))}
    </View>
  );
}

/** @param {{ tabs: Record<string, { component: Function, icon: Function, count?: number }> }} props */
export function TabNavigator({ tabs }) {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {Object.entries(tabs).map(([name, { component }]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  // Each tab grows from the width of its label, so no label is cut on a narrow phone.
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selectedPill: { backgroundColor: colors.primaryTint },
});
