import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { TAB_LIST_ROLE } from '@/components/SegmentedControl';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';
import type { TabParams } from '@/types/routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Places: 'restaurant',
  Journal: 'auto-stories',
  Explore: 'explore',
  Ideas: 'bookmark',
  Settings: 'settings',
};

/** Five labels fit across 320 pt up to this scale. */
const LABEL_MAX_FONT_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessibilityRole={TAB_LIST_ROLE}
      style={[
        styles.bar,
        {
          backgroundColor: palette.card,
          borderColor: palette.border,
          paddingBottom: Math.max(insets.bottom, SPACE.xs),
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const tabName = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? 'link' : 'mutedText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={strings.common.tabs[tabName]}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(tabName);
            }}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? palette.linkTint : palette.card },
              ]}
            >
              <Icon name={TAB_ICONS[tabName]} size={22} color={color} />
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
            >
              {strings.common.tabs[tabName]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACE.sm },
  indicator: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, borderRadius: RADIUS.card },
});
