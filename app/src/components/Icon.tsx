import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type ColourRole, useColours } from '@/theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  colour?: ColourRole;
}

/** Always decorative: whatever holds an icon carries the label. */
export function Icon({ glyph: Shape, size = 22, colour = 'ink' }: Props) {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Shape size={size} color={colours[colour]} strokeWidth={1.75} />
    </View>
  );
}
