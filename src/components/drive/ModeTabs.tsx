import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useNavigate } from '@/hooks/useNavigate';
import { MODE_LABELS, MODES, type Mode } from '@/lib/commands';
import { RADIUS, SPACING } from '@/theme/metrics';
import { getSurfaceStyle } from '@/theme/surfaces';
import { createStylesHook } from '@/theme/useTheme';

import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

function ModeTab({ mode, isSelected }: { mode: Mode; isSelected: boolean }): ReactNode {
  const styles = useStyles();
  const { switchMode } = useNavigate();
  const color = isSelected ? 'accentText' : 'textMuted';

  function handlePress(): void {
    if (!isSelected) switchMode(mode);
  }

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={handlePress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon name={mode} color={color} />
      <Text variant="labelSmall" color={color}>
        {MODE_LABELS[mode]}
      </Text>
    </Pressable>
  );
}

export function ModeTabs({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const pathname = usePathname();

  return (
    <View role="tablist" style={[styles.tabList, style]}>
      {/* A border on the list itself would make the tabs smaller than the minimum target. */}
      <View style={[StyleSheet.absoluteFill, styles.surface]} />
      {MODES.map((mode) => (
        <ModeTab key={mode} mode={mode} isSelected={pathname === `/${mode}`} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tabList: { flexDirection: 'row' },
  surface: getSurfaceStyle(colors),
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
  selectedTab: { backgroundColor: colors.accentTint },
}));
