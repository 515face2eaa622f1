import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useSettingsForm } from '@/hooks/useStores';
import { createStylesHook } from '@/theme/useTheme';

import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

export function DrivingCard({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const isHoldEnabled = useSettingsForm((form) => form.draft.isHoldEnabled);
  const isRepeatEnabled = useSettingsForm((form) => form.draft.isRepeatEnabled);
  const updateDraft = useSettingsForm((form) => form.updateDraft);

  return (
    <Card title="Driving" style={style}>
      <SwitchRow
        label="Hold to drive"
        description="Letting go of a button sends Stop"
        isOn={isHoldEnabled}
        onChange={(isOn) => updateDraft({ isHoldEnabled: isOn })}
      />
      <View style={styles.divider} />
      <SwitchRow
        label="Repeat while moving"
        description="For rovers that stop on their own"
        isOn={isRepeatEnabled}
        onChange={(isOn) => updateDraft({ isRepeatEnabled: isOn })}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
