const SHARED_COLORS = {
  accentFill: '#155dfc',
  dangerFillTop: '#e7000b',
  dangerFillBottom: '#c10007',
  /** Text and icons on an accent fill, a danger fill or a toast. */
  onFill: '#ffffff',
  success: '#00c951',
  toastSurface: '#2f2f35',
  toastErrorIcon: '#ff6467',
  accentTintStrong: '#2b7fff66',
  gridMinor: '#2b7fff33',
  gridMajor: '#2b7fff73',
};

/** The accent and danger surfaces are opaque, so that the floor grid does not show through. */
export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#fafafa',
  surface: '#ffffff',
  surfaceRaised: '#f4f4f5',
  border: '#09090b26',
  text: '#09090b',
  textMuted: '#52525b',
  textDisabled: '#a1a1aa',
  accentText: '#1447e6',
  accentSurface: '#e2ebff',
  accentTint: '#155dfc1f',
  dangerText: '#c10007',
  dangerSurface: '#fdebec',
  warningText: '#b45309',
  floorGlow: '#ffffff',
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#09090b',
  surface: '#18181b',
  surfaceRaised: '#232326',
  border: '#fafafa26',
  text: '#fafafa',
  textMuted: '#a1a1aa',
  textDisabled: '#71717a',
  accentText: '#6aa8ff',
  accentSurface: '#1c2d49',
  accentTint: '#2b7fff33',
  dangerText: '#ff6467',
  dangerSurface: '#34181c',
  warningText: '#fbbf24',
  floorGlow: '#12294f',
};
