import { Text as NativeText, type TextProps } from 'react-native';
import { type ColourRole, type, type TypePreset, useColours } from '@/theme';
import { useMaxFontScale } from './FontScaleLimit';

interface Props extends TextProps {
  preset?: TypePreset;
  colour?: ColourRole;
  centred?: boolean;
}

/** Headings grow by no more points than body text, as the system's own text styles do. */
const MAX_GROWTH = type.body.fontSize;

export function Text({ preset = 'body', colour = 'ink', centred, style, ...rest }: Props) {
  const color = useColours()[colour];
  const maxFontScale = Math.min(useMaxFontScale(), 1 + MAX_GROWTH / type[preset].fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[type[preset], { color }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
