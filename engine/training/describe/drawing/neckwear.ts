import { oval, type Brush, type Design } from './brush';

export const necklace: Design = (brush, dice) => {
  const [half, drop, fullness] = [dice.within(6, 8.5), dice.within(6, 12), dice.within(1, 6)];
  const front = `M${-half} -8C${-half} 0 ${-fullness} ${drop} 0 ${drop}C${fullness} ${drop} ${half} 0 ${half} -8`;
  const loop = dice.chance(0.6) ? `${front}C${half} -14 ${-half} -14 ${-half} -8` : front;
  if (dice.chance(0.3)) {
    const bead = dice.within(0.7, 1.4);
    brush.cord(loop, bead, brush.palette.colour, [0.01, bead * 0.9]);
    return;
  }
  const [link, stone] = [dice.within(0.25, 0.6), dice.within(0.7, 1.5)];
  const pendant = oval(0, drop + stone * 1.3, stone, stone * dice.within(1, 1.3));
  brush.cord(loop, link, brush.palette.metal, [link * 0.6, link * 0.8]);
  brush.solid(pendant);
  brush.cord(pendant, 0.3, brush.palette.metal);
};

/** Thick or layered chains with large charms, as a close-up shows them. */
export const statementNecklace: Design = (brush, dice) => {
  const { metal, colour } = brush.palette;
  const [halfWidth, linkSize] = [dice.within(7, 12), dice.within(0.4, 1.6)];
  const [curvature, isClosed] = [dice.within(0, 0.6) * halfWidth, dice.chance(0.4)];
  dice.several(1, 2, layer => {
    const bottom = dice.within(3, 6) + 4 * layer;
    const shoulder = `${halfWidth * 0.6 + curvature * 0.7} 0 ${halfWidth} -7`;
    const back = isClosed ? `Q${halfWidth - 1} -15 0 -15` : '';
    const chain = `M0 ${bottom}C${curvature} ${bottom} ${shoulder}${back}`;
    brush.mirrored(() => brush.cord(chain, linkSize, metal, [linkSize / 2, linkSize]));
    dice.several(0, 3, () => {
      const radius = dice.within(0.8, 3);
      const charm = oval(dice.around(2), bottom + radius, radius * dice.within(0.5, 1.3), radius);
      brush.solid(charm, dice.chance(0.5) ? metal : colour);
      brush.cord(charm, 0.5, metal, [0.01, 0.5]);
    });
  });
};

function blade(brush: Brush, top: number, neck: number, half: number, tip: number): void {
  const outline = `M${-neck} ${top}H${neck}L${half} ${tip - half}L0 ${tip}L${-half} ${tip - half}Z`;
  brush.solid(outline, undefined, () => brush.gleam(`M0 ${top}v5`, 1.4, '#000000'));
}

export const knottedTie: Design = (brush, dice) => {
  if (dice.chance(0.5)) brush.cord('M-1 -23C-12 -33 12 -33 1 -23', 1.5);
  blade(brush, -20, 1.4, dice.within(3, 4.6), dice.within(18, 28));
  brush.solid('M-2.4 -24Q0 -24.8 2.4 -24L1.2 -19.4H-1.2Z');
};

export const foldedTie: Design = (brush, dice) => {
  brush.moved(
    pen => pen.transform(1, 0, dice.within(0.05, 0.25), 1, 3.4, 0),
    () => blade(brush, -20, 1.8, 2, dice.within(5, 18)),
  );
  blade(brush, -20, 2.4, dice.within(3.4, 4.8), dice.within(10, 24));
};

function scarfEnd(brush: Brush, left: number, top: number, width: number, end: number): void {
  for (let x = left + 0.4; x < left + width; x += 0.8) {
    brush.cord(`M${x} ${end - 1}l${Math.sin(x * 7) * 0.5} 5`, 0.45);
  }
  const outline = `M${left + 2} ${top}h${width - 4}Q${left + width} ${top + 14} ${left + width} ${end}H${left}Q${left} ${top + 14} ${left + 2} ${top}Z`;
  brush.solid(outline, undefined, () => {
    brush.gleam(`M${left + width * 0.4} ${top}L${left + width * 0.3} ${end}`, 3, '#000000');
    brush.gleam(`M${left + width * 0.6} ${top}L${left + width * 0.7} ${end}`, 3);
  });
}

export const loopedScarf: Design = (brush, dice) => {
  const [width, gap] = [dice.within(11, 16), dice.within(-4, 1.5)];
  brush.cord('M-8 -24C-7 -32 7 -32 8 -24', 6, brush.toned(-0.3));
  scarfEnd(brush, -width - gap, -22, width, dice.within(16, 30));
  scarfEnd(brush, gap, -22, width, dice.within(16, 30));
  brush.solid('M-10 -29Q0 -17 10 -29C19 -20 9 -10 0 -10C-9 -10 -19 -20 -10 -29Z', undefined, () =>
    brush.gleam('M-12 -25Q0 -12 12 -25M-12 -20Q0 -8 12 -19', 2, '#000000'),
  );
};

export const foldedScarf: Design = (brush, dice) => {
  const width = dice.within(16, 26);
  for (const lean of [dice.within(0.05, 0.4), 0]) {
    brush.moved(
      pen => pen.transform(1, 0, lean, 1, 26 * lean, 0),
      () => scarfEnd(brush, -width / 2 - 4, -26, width, dice.within(10, 26)),
    );
  }
};
