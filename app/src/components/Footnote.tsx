import { type Glyph, Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function Footnote({ icon, text }: { icon: Glyph; text: string }) {
  return (
    <Row gap="sm" justify="center">
      <Icon glyph={icon} size={14} colour="muted" />
      <Text preset="caption" colour="muted" style={{ flexShrink: 1 }}>
        {text}
      </Text>
    </Row>
  );
}
