import { stageSize } from './stageSize';

const ROOM = { width: 390, height: 704 };
const stageFor = (width, height) => stageSize(ROOM, { width, height, size: 'M', fits: [{}] });

test('a 3:4 picture is shown whole across the screen', () => {
  expect(stageFor(960, 1280)).toEqual({ height: 488 });
});

test('a wide picture keeps its height, to be cropped beside the person', () => {
  expect(stageFor(1280, 720)).toEqual({ height: 468 });
});

test('a tall picture keeps its shape and leaves room for the tools', () => {
  expect(stageFor(800, 1200)).toEqual({ height: 468, width: 312 });
});
