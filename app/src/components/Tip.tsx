import type { ColourRole } from '@/theme';
import { type Glyph, Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  colour?: ColourRole;
  title: string;
  body: string;
  testID?: string;
}

export function Tip({ icon, colour, title, body, testID }: Props) {
  return (
    <Row gap="md" align="flex-start" testID={testID}>
      <Icon glyph={icon} size={20} colour={colour} />
      <Stack fill>
        <Text preset="label">{title}</Text>
        <Text preset="small" colour="muted">
          {body}
        </Text>
      </Stack>
    </Row>
  );
}
