import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { drawFigure } from '../samples/figure';
import { sampleGarment } from '../samples/garments';

const folder = await mkdtemp(join(tmpdir(), 'hemline-'));
const put = (name, content) => writeFile(join(folder, name), content);
afterAll(() => rm(folder, { recursive: true }));

await put('me.jpg', await drawFigure({ height: 640 }));
await put('tee.jpg', (await sampleGarment('tee')).photo);
await put('notes.jpg', 'Milk, eggs');

async function engine(...words) {
  const command = ['--prefix', join(import.meta.dirname, '../..'), 'run', '-s', 'engine', '--'];
  const options = { cwd: folder, lines: true, reject: false };
  const { stdout, exitCode } = await execa('npm', [...command, ...words], options);
  return { exitCode, lines: stdout.map(line => JSON.parse(line)) };
}

const job = words => JSON.stringify(words.split(' '));

test('each verb runs on paths from where the command was typed', async () => {
  const jobs = [
    'check me.jpg',
    `measure me.jpg --height 5'7"`,
    'garment tee.jpg --out out/cutout.png --mask out/outline.png',
    'try-on me.jpg tee.jpg --out out/worn.png --mask out/new.png --chest 100 --body {"chestCm":97}',
  ];
  await put('good.jsonl', jobs.map(job).join('\n'));
  const { lines, exitCode } = await engine('batch', 'good.jsonl');

  const ms = expect.any(Number);
  expect(exitCode).toBe(0);
  expect(lines).toMatchObject([
    { passed: true, failures: [], ms },
    { waistCm: expect.closeTo(79, -1.2), heightCm: 170, ms },
    { category: 'top', material: 'Cotton', embedding: expect.any(Array), ms },
    { fit: 'regular', ease: { chestCm: 3 }, renderMs: ms, ms },
  ]);
  const headerOf = name => sharp(join(folder, name)).metadata();
  const shapeOf = ({ width, height }) => width / height;
  expect(await headerOf('out/worn.png')).toMatchObject({ width: 480, height: 640 });
  expect(await headerOf('out/new.png')).toMatchObject({ width: 480, height: 640 });
  expect(await headerOf('out/cutout.png')).toMatchObject({ format: 'png', hasAlpha: true });
  expect(shapeOf(await headerOf('out/outline.png'))).toBeCloseTo(
    shapeOf(await headerOf('tee.jpg')),
  );
});

test('a batch saved on Windows names each fault and goes on', async () => {
  const faults = [
    ['check me.jpg', 'invalid_request', 'Line 1 is not JSON'],
    ['{"check": "me.jpg"}', 'invalid_request', 'Line 2 is not a list'],
    [job('iron me.jpg'), 'invalid_request', 'Start with a verb'],
    [job('check'), 'invalid_request', 'Usage: check PHOTO'],
    [job('check me.jpg --hd'), 'invalid_request', "Unknown option '--hd'"],
    [job('check you.jpg'), 'not_found', '"you.jpg": no such file'],
    [job('check notes.jpg'), 'not_a_picture', 'not a JPEG'],
    [job('measure me.jpg --height 17'), 'invalid_request', '--height: Must be a length from 100'],
    [job('try-on me.jpg tee.jpg'), 'invalid_request', '--out: Required'],
    [job('try-on me.jpg tee.jpg --out a --body {"bust":90}'), 'invalid_request', 'bust'],
  ];
  await put('bad.jsonl', `\uFEFF${faults.map(([line]) => line).join('\r\n')}\r\n\r\n`);

  expect((await engine('batch', 'bad.jsonl')).lines).toMatchObject(
    faults.map(([, error, words]) => ({ error, message: expect.stringContaining(words) })),
  );
});

test('a refusal on its own is one line and a failing exit code', async () => {
  const refused = { exitCode: 1, lines: [{ error: 'not_found' }] };
  expect(await engine('batch', 'missing.jsonl')).toMatchObject(refused);
});
