import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { useIsLargeText } from './FontScaleLimit';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  /** A state that needs the user's attention. */
  warning?: string;
  facts: (string | null | undefined)[];
}

export function TileCaption({ title, warning, facts }: Props) {
  const titleLineCount = useIsLargeText() ? 2 : 1;
  return (
    <Stack style={styles.caption}>
      <Text preset="label" numberOfLines={titleLineCount}>
        {title}
      </Text>
      {warning !== undefined && (
        <Text preset="tag" colour="warning">
          {warning}
        </Text>
      )}
      <Text preset="caption" colour="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ caption: { padding: space.xs, paddingBottom: space.md } });
