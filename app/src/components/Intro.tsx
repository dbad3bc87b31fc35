import { Stack } from './Stack';
import { Text } from './Text';

/** The headline and sentence that open a screen. */
export function Intro({ title, body }: { title: string; body: string }) {
  return (
    <Stack gap="xs">
      <Text role="heading" preset="title">
        {title}
      </Text>
      <Text colour="muted">{body}</Text>
    </Stack>
  );
}
