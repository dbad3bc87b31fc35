import { radius, shadow, size, themedStyles } from '@/theme';
import { type Glyph, Icon } from './Icon';
import { type ControlProps, Tappable } from './Tappable';

interface Props extends ControlProps {
  icon: Glyph;
  kind?: 'raised' | 'flat' | 'bare' | 'filled';
}

export function IconButton({ icon, kind = 'raised', ...control }: Props) {
  const styles = useStyles();
  return (
    <Tappable {...control} style={[styles.button, styles[kind]]}>
      <Icon glyph={icon} colour={kind === 'filled' ? 'onInk' : 'ink'} />
    </Tappable>
  );
}

const useStyles = themedStyles(colours => ({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  raised: { backgroundColor: colours.raised, boxShadow: shadow.raised },
  flat: { backgroundColor: colours.track },
  filled: { backgroundColor: colours.ink },
  bare: {},
}));
