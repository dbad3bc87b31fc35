import { View } from 'react-native';
import { radius, useColours } from '@/theme';

export function Swatch({ colour, size = 16 }: { colour: string; size?: number }) {
  const outline = { borderWidth: 1, borderColor: useColours().border, borderRadius: radius.round };
  return <View style={[outline, { width: size, height: size, backgroundColor: colour }]} />;
}
