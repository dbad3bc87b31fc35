import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { size, space, themedStyles } from '@/theme';
import { useIsLargeText } from './FontScaleLimit';
import { type Glyph, Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  testID: string;
  icon?: Glyph;
  description?: string;
  /** Text or a control: at the right, or below the label when text is large. */
  value?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
}

export function ListRow({ label, testID, icon, description, value, destructive, onPress }: Props) {
  const styles = useStyles();
  const colour = destructive ? 'danger' : 'ink';
  const isLargeText = useIsLargeText();
  const valueView =
    typeof value === 'string' ? (
      <Text colour="muted" style={!isLargeText && styles.value}>
        {value}
      </Text>
    ) : (
      value
    );
  const row = (
    <Row
      gap="md"
      style={[styles.row, description !== undefined && styles.described]}
      testID={onPress ? undefined : testID}
    >
      {icon && !isLargeText && <Icon glyph={icon} colour={colour} />}
      <Stack fill>
        <Text colour={colour}>{label}</Text>
        {description !== undefined && (
          <Text preset="small" colour="muted">
            {description}
          </Text>
        )}
        {isLargeText && valueView}
      </Stack>
      {!isLargeText && valueView}
      {onPress && !destructive && <Icon glyph={ChevronRight} size={18} colour="muted" />}
    </Row>
  );
  if (!onPress) return row;
  return (
    <Tappable
      label={typeof value === 'string' ? `${label}, ${value}` : label}
      accessibilityHint={description}
      testID={testID}
      onPress={onPress}
    >
      {row}
    </Tappable>
  );
}

const useStyles = themedStyles(colours => ({
  row: {
    minHeight: size.button,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.track,
  },
  described: { paddingVertical: space.md },
  value: { maxWidth: '62%', textAlign: 'right' },
}));
