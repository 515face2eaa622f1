import type { TextStyle } from 'react-native';

import monoMedium from '@assets/fonts/JetBrainsMonoNL-Medium.ttf';
import sansBold from '@assets/fonts/PretendardStd-Bold.otf';
import sansRegular from '@assets/fonts/PretendardStd-Regular.otf';
import sansSemiBold from '@assets/fonts/PretendardStd-SemiBold.otf';

export const FONT_FILES = {
  'Pretendard-Regular': sansRegular,
  'Pretendard-SemiBold': sansSemiBold,
  'Pretendard-Bold': sansBold,
  'JetBrainsMonoNL-Medium': monoMedium,
};

/** The NL cut has no ligatures, so a reply such as "->" shows the characters that were sent. */
const MONO = { fontFamily: 'JetBrainsMonoNL-Medium' };

export const TEXT_STYLES = {
  title: { fontFamily: 'Pretendard-Bold', fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: 'Pretendard-Bold', fontSize: 17, lineHeight: 22 },
  label: { fontFamily: 'Pretendard-SemiBold', fontSize: 15, lineHeight: 20 },
  labelSmall: { fontFamily: 'Pretendard-SemiBold', fontSize: 14, lineHeight: 18 },
  body: { fontFamily: 'Pretendard-Regular', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Pretendard-Regular', fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: 'Pretendard-SemiBold', fontSize: 12, lineHeight: 16 },
  monoLarge: { ...MONO, fontSize: 22, lineHeight: 28 },
  monoMedium: { ...MONO, fontSize: 17, lineHeight: 22 },
  mono: { ...MONO, fontSize: 14, lineHeight: 18 },
  monoSmall: { ...MONO, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
