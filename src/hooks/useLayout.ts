import { createContext, use } from 'react';

/** The size of the app's window in dp, and the system's font scale. */
export interface Viewport {
  width: number;
  height: number;
  fontScale: number;
}

export interface Layout extends Viewport {
  isLandscape: boolean;
  /** A phone in landscape, as opposed to a tablet. */
  isShort: boolean;
  /** A small phone, such as 360 by 640 dp. */
  isCompact: boolean;
  /** Text is so large that side-by-side content has to be stacked. */
  isLargeText: boolean;
}

const COMPACT_MAX_LENGTH = 740;
const SHORT_MAX_HEIGHT = 500;
const LARGE_TEXT_MIN_SCALE = 1.3;

export const ViewportContext = createContext<Viewport | null>(null);

export function useLayout(): Layout {
  const viewport = use(ViewportContext);
  if (!viewport) throw new Error('useLayout must be called inside AppProviders');

  const { width, height, fontScale } = viewport;
  return {
    width,
    height,
    fontScale,
    isLandscape: width > height,
    isShort: width > height && height <= SHORT_MAX_HEIGHT,
    isCompact: Math.max(width, height) <= COMPACT_MAX_LENGTH,
    isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
