import { useState, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { App } from '@/App';
import type { Stores } from '@/store/createStores';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import type { FakeServices } from '../createFakeServices';
import { DevPanel } from './DevPanel';

const PANEL_WIDTH = 340;
const PHONE_LONG_SIDE = 844;
const PHONE_SHORT_SIDE = 390;
const DESKTOP_MIN_WIDTH = 1000;
const DESKTOP_MIN_HEIGHT = 560;

interface PreviewProps {
  services: FakeServices;
  stores: Stores;
}

/** The app and the dev panel: side by side in a desktop window, and overlaid in a small one. */
export function Preview({ services, stores }: PreviewProps): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const isDesktop = window.width >= DESKTOP_MIN_WIDTH && window.height >= DESKTOP_MIN_HEIGHT;
  const [isPanelOpen, setIsPanelOpen] = useState(isDesktop);
  const [isPortrait, setIsPortrait] = useState(false);
  const [activeFaults, setActiveFaults] = useState<ReadonlySet<string>>(new Set());

  const isFramed = isDesktop && isPanelOpen;
  const phoneSize = isPortrait
    ? { width: PHONE_SHORT_SIDE, height: Math.min(PHONE_LONG_SIDE, window.height - SPACING.xl) }
    : {
        width: Math.min(PHONE_LONG_SIDE, window.width - PANEL_WIDTH - SPACING.xl),
        height: PHONE_SHORT_SIDE,
      };

  return (
    <View style={styles.window}>
      <View style={styles.stage}>
        <View style={isFramed ? [styles.phone, phoneSize] : styles.fullWindow}>
          <App stores={stores} viewport={isFramed ? { ...window, ...phoneSize } : window} />
        </View>
      </View>
      {isPanelOpen ? (
        <View style={[styles.panel, !isDesktop && styles.overlay]}>
          <DevPanel
            services={services}
            activeFaults={activeFaults}
            onFaultsChange={setActiveFaults}
            onClose={() => setIsPanelOpen(false)}
            onRotate={isFramed ? () => setIsPortrait(!isPortrait) : undefined}
          />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label="Open dev panel"
          testID="dev-panel-handle"
          onPress={() => setIsPanelOpen(true)}
          style={styles.handle}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: colors.surfaceRaised },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  fullWindow: { flex: 1, alignSelf: 'stretch' },
  phone: { overflow: 'hidden', borderRadius: 24, boxShadow: `0 0 0 6px ${colors.border}` },
  panel: {
    width: PANEL_WIDTH,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  handle: {
    position: 'absolute',
    top: '30%',
    right: 0,
    width: SPACING.sm,
    height: 56,
    borderTopLeftRadius: RADIUS.sm,
    borderBottomLeftRadius: RADIUS.sm,
    backgroundColor: colors.textDisabled,
  },
}));
