import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Stack } from './Stack';
import { Text } from './Text';

export function TileCaption({
  title,
  facts,
}: {
  title: string;
  facts: (string | null | undefined)[];
}) {
  return (
    <Stack style={styles.caption}>
      <Text preset="label" numberOfLines={1}>
        {title}
      </Text>
      <Text preset="caption" colour="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ caption: { padding: space.xs, paddingBottom: space.md } });
