import { Row, Section, Stack, Swatch, Text } from '@/components';
import { type, type TypePreset, useColours } from '@/theme';

export function Tokens() {
  return (
    <>
      <Section title="Colour roles">
        <Row wrap>
          {Object.entries(useColours()).map(([role, colour]) => (
            <Row key={role} gap="sm" style={{ width: '50%', minHeight: 44 }}>
              <Swatch colour={colour} size={32} />
              <Stack>
                <Text preset="label">{role}</Text>
                <Text preset="caption" colour="muted">
                  {colour}
                </Text>
              </Stack>
            </Row>
          ))}
        </Row>
      </Section>
      <Section title="Type">
        {Object.entries(type).map(([preset, { fontSize, lineHeight }]) => (
          <Text key={preset} preset={preset as TypePreset}>
            {preset} {fontSize}/{lineHeight}
          </Text>
        ))}
      </Section>
    </>
  );
}
