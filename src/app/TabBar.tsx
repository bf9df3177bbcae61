import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Brush from 'lucide-react-native/icons/brush';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { TabParams } from '../screens/navigation';
import { AppText } from '../ui/AppText';
import { createThemedStyles, MIN_TARGET_SIZE, SPACING, useTheme } from '../ui/theme';
import { useWindowClass } from '../ui/useWindowClass';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Studio: Brush,
  Player: Disc3,
  Settings: Settings2,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isShort } = useWindowClass();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const Icon = TAB_ICONS[name as keyof TabParams];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={() => navigation.navigate(name)}
            style={({ pressed }) => [
              styles.tab,
              isShort && styles.shortTab,
              pressed && styles.pressedTab,
            ]}
          >
            <Icon
              size={isShort ? 18 : 22}
              color={colors[color]}
              strokeWidth={isSelected ? 2.3 : 1.8}
            />
            <AppText variant="caption" color={color} style={isSelected && styles.selectedText}>
              {name}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.surfaceRaised,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: 160,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  shortTab: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', gap: SPACING.sm },
  pressedTab: { opacity: 0.6 },
  selectedText: { fontWeight: '700' },
}));
