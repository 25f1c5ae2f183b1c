import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { RADII, TAB_BAR_SHADOW, usePalette } from '@/lib/theme';

export const TABS = [
  { routeName: 'index', labelKey: 'tabs.reports', icon: 'document-text' },
  { routeName: 'meds', labelKey: 'tabs.meds', icon: 'medical' },
  { routeName: 'calendar', labelKey: 'tabs.calendar', icon: 'calendar' },
  { routeName: 'labs', labelKey: 'tabs.labs', icon: 'flask' },
  { routeName: 'household', labelKey: 'tabs.household', icon: 'people' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: palette.card, paddingBottom: Math.max(insets.bottom, 8) },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? 'primary' : 'secondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                isActive && { backgroundColor: palette.tones.primary.background },
              ]}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
            </View>
            <Text
              variant="tab"
              color={color}
              weight={isActive ? 700 : 600}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: 8,
    paddingHorizontal: 2,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: TAB_BAR_SHADOW,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 3 },
  indicator: {
    width: 52,
    height: 30,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
