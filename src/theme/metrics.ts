export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, driveButton: 20, full: 999 } as const;

export const MIN_TARGET_SIZE = 48;

/** Opacity of a disabled control's content. Its surface stays opaque. */
export const DISABLED_OPACITY = 0.4;

export const PRESSED_SCALE = 0.97;

export const TRANSITION_DURATION_MS = 150;
