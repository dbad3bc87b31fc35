import { ActivityIndicator } from 'react-native';
import { Row, Text } from '@/components';
import { radius, space, themedStyles, useColours } from '@/theme';

interface Props {
  by: 'user' | 'stylist';
  text: string;
  busy?: boolean;
}

export function Speech({ by, text, busy }: Props) {
  const styles = useStyles();
  const { muted } = useColours();
  return (
    <Row gap="sm" style={[styles.speech, styles[by]]}>
      {busy && <ActivityIndicator aria-hidden color={muted} />}
      <Text
        selectable
        preset={by === 'user' ? 'label' : 'small'}
        colour={by === 'user' ? 'onInk' : 'ink'}
        testID={busy ? 'stylist-thinking' : `speech-${by}`}
        style={styles.text}
      >
        {text}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  speech: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.lg },
  user: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    borderBottomRightRadius: space.xs,
    backgroundColor: colours.ink,
  },
  stylist: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderTopLeftRadius: space.xs,
    backgroundColor: colours.panel,
  },
  text: { flexShrink: 1 },
}));
