import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useNavigate } from '@/hooks/useNavigate';
import { SPACING } from '@/theme/metrics';
import { getSurfaceStyle } from '@/theme/surfaces';
import { createStylesHook } from '@/theme/useTheme';

import { ConnectionStatus } from '../connection/ConnectionStatus';
import { BackButton } from '../frame/BackButton';
import { Header } from '../frame/Header';
import { StopButton } from '../frame/StopButton';
import { ModeTabs } from './ModeTabs';

export function DriveHeader(): ReactNode {
  const styles = useStyles();
  const { isLandscape } = useLayout();
  const { goHome } = useNavigate();

  return (
    <>
      <Header>
        <BackButton onPress={goHome} />
        {isLandscape && <ModeTabs />}
        <View style={styles.statusArea}>
          <ConnectionStatus style={[styles.status, !isLandscape && styles.fill]} />
        </View>
        <StopButton />
      </Header>
      {!isLandscape && (
        <Header>
          <ModeTabs style={styles.fill} />
        </Header>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  statusArea: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'flex-end' },
  status: { ...getSurfaceStyle(colors), flexShrink: 1, paddingHorizontal: SPACING.md },
  fill: { flex: 1 },
}));
