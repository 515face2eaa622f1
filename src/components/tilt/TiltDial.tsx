import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTilt } from '@/hooks/useStores';
import { COMMAND_LABELS, COMMANDS } from '@/lib/commands';
import { useColors } from '@/theme/useTheme';

import { Text } from '../ui/Text';
import { DIAL_RADIUS, LABEL_CENTERS, ZONE_PATHS } from './dialGeometry';
import { TiltDot } from './TiltDot';

const VIEW_BOX = [-DIAL_RADIUS, -DIAL_RADIUS, 2 * DIAL_RADIUS, 2 * DIAL_RADIUS].join(' ');

export function TiltDial(): ReactNode {
  const colors = useColors();
  const activeCommand = useTilt((tilt) => (tilt.status === 'active' ? tilt.current : null));
  const [diameter, setDiameter] = useState(0);
  const dpPerUnit = diameter / (2 * DIAL_RADIUS);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setDiameter(Math.min(layout.width, layout.height));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={activeCommand ? `Tilt dial: ${COMMAND_LABELS[activeCommand]}` : 'Tilt dial'}
      onLayout={handleLayout}
      style={[styles.area, diameter === 0 && styles.unmeasured]}
    >
      <Svg viewBox={VIEW_BOX} width={diameter} height={diameter} style={styles.layer}>
        {COMMANDS.map((command) => (
          <Path
            key={command}
            d={ZONE_PATHS[command]}
            fill={command === 'stop' ? colors.surface : colors.surfaceRaised}
            stroke={colors.border}
            strokeWidth={0.6}
          />
        ))}
        {activeCommand && (
          <Path
            d={ZONE_PATHS[activeCommand]}
            fill={colors.accentSurface}
            stroke={colors.accentText}
            strokeLinejoin="round"
          />
        )}
      </Svg>
      {COMMANDS.map((command) => {
        const { x, y } = LABEL_CENTERS[command];
        const transform = [{ translateX: x * dpPerUnit }, { translateY: y * dpPerUnit }];
        return (
          <Text
            key={command}
            variant="captionStrong"
            color={command === activeCommand ? 'accentText' : 'textMuted'}
            style={[styles.layer, { transform }]}
          >
            {COMMAND_LABELS[command]}
          </Text>
        );
      })}
      <TiltDot dpPerUnit={dpPerUnit} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  unmeasured: { opacity: 0 },
  layer: { position: 'absolute' },
});
