import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { getAccentStyle, getSurfaceStyle } from '@/theme/surfaces';
import { createStylesHook } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { TouchButton } from './TouchButton';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'active';

const CONTENT_COLORS: Record<ButtonVariant | 'disabled', ColorName> = {
  primary: 'onFill',
  secondary: 'accentText',
  neutral: 'text',
  active: 'accentText',
  disabled: 'textDisabled',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** For a button that stops the rover: `onPress` runs on touch-down, also for a second finger. */
  actsOnTouchDown?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'secondary',
  isDisabled = false,
  actsOnTouchDown = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = CONTENT_COLORS[isDisabled ? 'disabled' : variant];
  const buttonStyle = [styles.button, styles[variant], isDisabled && styles.disabled, style];

  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </>
  );

  if (actsOnTouchDown) {
    return (
      <TouchButton
        accessibilityLabel={label}
        isDisabled={isDisabled}
        onTouchDown={onPress}
        onActivate={onPress}
        style={buttonStyle}
      >
        {content}
      </TouchButton>
    );
  }
  return (
    <Pressable disabled={isDisabled} onPress={() => onPress()} style={buttonStyle}>
      {content}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    ...getSurfaceStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  primary: {
    backgroundColor: colors.accentFill,
    borderColor: colors.accentFill,
    paddingHorizontal: SPACING.lg,
  },
  secondary: {},
  neutral: {},
  active: getAccentStyle(colors),
  disabled: { backgroundColor: colors.surfaceRaised, borderColor: colors.border },
  label: { flexShrink: 1, textAlign: 'center' },
}));
