import { Text as NativeText, type TextProps } from 'react-native';
import { type ColourRole, type, type TypePreset, useColours } from '@/theme';

interface Props extends TextProps {
  preset?: TypePreset;
  colour?: ColourRole;
  centred?: boolean;
}

export function Text({ preset = 'body', colour = 'ink', centred, style, ...rest }: Props) {
  const color = useColours()[colour];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[type[preset], { color }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
