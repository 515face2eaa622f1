import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useTheme';

const FIXED_AREA_MAX_FONT_SCALE = 1.2;

const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the font scale inside controls that must stay on screen and therefore cannot scroll. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
