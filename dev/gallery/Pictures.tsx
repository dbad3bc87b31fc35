import { useState } from 'react';
import { Badge, Drawing, Figure, Row, Stack, Stitches, Sweep, Tile, TileFace } from '@/components';
import { sample } from './sample';

const shirt = (colour: string) =>
  `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 84 72"><path fill="${colour}" d="M31 0q11 10 22 0l20 9 11 20-13 7-6-10v46H19V26l-6 10-13-7 11-20Z"/></svg>`,
  )}`;

export function Pictures() {
  const [selected, setSelected] = useState(true);
  return (
    <>
      <Row gap="xs">
        <Stack fill>
          <Tile
            uri={shirt('black')}
            {...sample('Black')}
            selected={selected}
            onPress={() => setSelected(!selected)}
          />
        </Stack>
        <Stack fill>
          <Tile uri={shirt('white')} badge="Badge" {...sample('White')} />
        </Stack>
        <Stack fill>
          <TileFace uri={shirt('steelblue')} badge="Working">
            <Sweep />
          </TileFace>
        </Stack>
      </Row>
      <Row>
        <Badge text="A badge on the page" />
      </Row>
      <Drawing label="The figure" viewBox="-100 -30 200 460">
        <Figure />
        <Stitches d="M-31,158 Q0,168,31,158" />
      </Drawing>
    </>
  );
}
