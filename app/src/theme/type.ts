import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const fonts = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

function preset(fontFamily: keyof typeof fonts, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight, letterSpacing: fontSize >= 20 ? -0.02 * fontSize : 0 };
}

export const type = {
  display: preset('Inter_700Bold', 32, 38),
  title: preset('Inter_600SemiBold', 24, 30),
  heading: preset('Inter_600SemiBold', 20, 26),
  strong: preset('Inter_600SemiBold', 16, 24),
  action: preset('Inter_500Medium', 16, 24),
  body: preset('Inter_400Regular', 16, 24),
  label: preset('Inter_500Medium', 14, 20),
  small: preset('Inter_400Regular', 14, 20),
  tag: preset('Inter_500Medium', 12, 16),
  caption: preset('Inter_400Regular', 12, 16),
};
export type TypePreset = keyof typeof type;
