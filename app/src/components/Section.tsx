import type { ReactNode } from 'react';
import { radius, space, themedStyles } from '@/theme';
import { Stack } from './Stack';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text role="heading" preset="label">
        {title}
      </Text>
      {children}
    </Stack>
  );
}

/** A block of related facts on sand. */
export function Panel({ testID, children }: { testID?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Stack gap="md" testID={testID} style={styles.panel}>
      {children}
    </Stack>
  );
}

/** Divides a panel. */
export function Rule() {
  return <Stack style={useStyles().rule} />;
}

const useStyles = themedStyles(colours => ({
  panel: { padding: space.lg, borderRadius: radius.lg, backgroundColor: colours.panel },
  rule: { height: 1, backgroundColor: colours.border, opacity: 0.25 },
}));
