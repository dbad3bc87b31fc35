import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { margin, radius, size, space, themedStyles } from '@/theme';
import { FontScaleLimit } from './FontScaleLimit';
import { Row } from './Stack';
import { type ControlProps, Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends ControlProps {
  selected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  leading?: ReactNode;
}

export function Chip({ selected, role = 'radio', leading, ...control }: Props) {
  const styles = useStyles();
  return (
    <Tappable {...control} role={role} aria-checked={selected} style={styles.target}>
      <Row gap="sm" justify="center" style={[styles.chip, selected && styles.selected]}>
        {leading}
        <Text
          preset="label"
          colour={selected ? 'onInk' : 'ink'}
          numberOfLines={2}
          style={styles.label}
        >
          {control.label}
        </Text>
      </Row>
    </Tappable>
  );
}

interface GroupProps {
  label: string;
  /** One line that scrolls sideways, from edge to edge of the screen. Otherwise chips wrap. */
  scrolls?: boolean;
  children: ReactNode;
}

export function ChipGroup({ label, scrolls, children }: GroupProps) {
  const styles = useStyles();
  const chips = (
    <Row role="group" aria-label={label} wrap={!scrolls} style={styles.group}>
      {children}
    </Row>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      <FontScaleLimit area="pinned">{chips}</FontScaleLimit>
    </ScrollView>
  );
}

const useStyles = themedStyles(colours => ({
  target: {
    minHeight: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  chip: {
    minHeight: 36,
    minWidth: size.touch,
    paddingHorizontal: 14,
    paddingVertical: 2,
    borderRadius: radius.xl,
    backgroundColor: colours.track,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colours.ink },
  group: { columnGap: space.sm },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { paddingHorizontal: margin.pictures },
}));
