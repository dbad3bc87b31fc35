import { ActivityIndicator } from 'react-native';
import { radius, size, space, themedStyles, useColours } from '@/theme';
import { type Glyph, Icon } from './Icon';
import { type ControlProps, Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends ControlProps {
  kind?: 'filled' | 'outline' | 'quiet';
  icon?: Glyph;
  destructive?: boolean;
  busy?: boolean;
  compact?: boolean;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
}

export function Button(props: Props) {
  const { kind = 'filled', icon, destructive, busy, compact, fill, disabled, ...control } = props;
  const styles = useStyles();
  const colours = useColours();
  const tone = destructive ? 'danger' : 'ink';
  const content = kind === 'filled' ? 'onInk' : tone;
  // A share of a row has no room for both the spinner and the label.
  const labelled = !(busy && fill);

  return (
    <Tappable
      {...control}
      disabled={disabled === true || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        fill && styles.fill,
        kind === 'filled' && { backgroundColor: colours[tone] },
        kind === 'outline' && { borderWidth: 1.5, borderColor: colours[tone] },
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colours[content]} />}
      {icon && !busy && <Icon glyph={icon} size={compact ? 18 : 20} colour={content} />}
      {labelled && (
        <Text preset={compact ? 'label' : 'action'} colour={content} centred style={styles.label}>
          {control.label}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(() => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md, borderRadius: radius.md },
  fill: { flex: 1, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
}));
