import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room its siblings leave. */
  fill?: boolean;
}

export function Stack({ gap, align, justify, fill, style, ...rest }: Props) {
  const layout = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  const direction: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack align="center" style={[direction, style]} {...rest} />;
}
