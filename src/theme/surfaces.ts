import type { ViewStyle } from 'react-native';

import type { Colors } from './colors';
import { RADIUS } from './metrics';

type SurfaceStyle = Pick<
  ViewStyle,
  'backgroundColor' | 'borderColor' | 'borderWidth' | 'borderRadius'
>;

/** The bordered surface of every card and control. */
export function getSurfaceStyle(colors: Colors, borderRadius: number = RADIUS.md): SurfaceStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius,
  };
}

/** Overrides getSurfaceStyle for a selected or active control. */
export function getAccentStyle(colors: Colors): SurfaceStyle {
  return { backgroundColor: colors.accentSurface, borderColor: colors.accentText };
}
