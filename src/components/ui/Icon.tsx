import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eraser from 'lucide-react-native/icons/eraser';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Info from 'lucide-react-native/icons/info';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Shield from 'lucide-react-native/icons/shield';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Square from 'lucide-react-native/icons/square';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useTheme';

/** Each Command and each Mode is also the name of its icon. */
const ICONS = {
  forward: ArrowUp,
  backward: ArrowDown,
  left: ArrowLeft,
  right: ArrowRight,
  stop: Square,
  remote: Gamepad2,
  voice: Mic,
  tilt: Rotate3d,
  battery: BatteryWarning,
  bluetooth: Bluetooth,
  bluetoothOff: BluetoothOff,
  bluetoothSearching: BluetoothSearching,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  clear: Eraser,
  configuration: SlidersHorizontal,
  emergencyStop: CircleX,
  error: CircleAlert,
  externalLink: ExternalLink,
  help: BookOpen,
  info: Info,
  keyboard: Keyboard,
  microphoneOff: MicOff,
  monitor: SquareTerminal,
  notFound: MapPinOff,
  pause: Pause,
  play: Play,
  range: RadioTower,
  refresh: RefreshCw,
  scrollToEnd: ArrowDownToLine,
  shield: Shield,
  success: CircleCheck,
  warning: TriangleAlert,
  wrench: Wrench,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const FIXED_SIZE_STYLE = { flexShrink: 0 };

export function Icon({ name, size = 18, color = 'text' }: IconProps): ReactNode {
  const colorValue = useColors()[color];
  const LucideIcon = ICONS[name];
  return (
    <LucideIcon
      size={size}
      color={colorValue}
      fill={name === 'stop' ? colorValue : 'none'}
      style={FIXED_SIZE_STYLE}
    />
  );
}
