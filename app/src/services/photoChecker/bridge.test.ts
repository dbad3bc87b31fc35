import { createBridge, CHECK_TIMEOUT_MS } from './bridge';

const PASSED = { passed: true, failures: [], advice: [] };
const DARK = { passed: false, failures: ['too_dark'], advice: [] };

jest.useFakeTimers();

function open() {
  const page = { send: jest.fn(), restart: jest.fn() };
  const bridge = createBridge(page.restart);
  bridge.attach(page);
  async function say(type, rest) {
    await jest.advanceTimersByTimeAsync(1);
    bridge.receive(JSON.stringify({ type, ...rest }));
  }
  return { page, bridge, say };
}

test('photos wait for the page, and then for each other', async () => {
  const { page, bridge, say } = open();
  const verdicts = Promise.all([bridge.check('first'), bridge.check('second')]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(page.send).not.toHaveBeenCalled();

  await say('ready');
  expect(page.send.mock.calls).toEqual([['first']]);
  await say('verdict', { verdict: DARK });
  await say('verdict', { verdict: PASSED });
  expect(await verdicts).toEqual([DARK, PASSED]);
  expect(page.restart).not.toHaveBeenCalled();
});

test.each([
  ['crashes', ({ bridge }) => bridge.fail('out of memory')],
  ['throws', ({ say }) => say('failed', { reason: 'abort' })],
  ['hangs', () => jest.advanceTimersByTimeAsync(CHECK_TIMEOUT_MS)],
])('a page that %s is restarted and given the photo again', async (_, goWrong) => {
  const { page, bridge, say } = open();
  const verdict = bridge.check('photo');
  await say('ready');
  await goWrong({ bridge, say });
  await say('ready');
  await say('verdict', { verdict: PASSED });

  expect(await verdict).toEqual(PASSED);
  expect(page.restart).toHaveBeenCalledTimes(1);
  expect(page.send.mock.calls).toEqual([['photo'], ['photo']]);
});

test('two failures reject the check, and the next one starts afresh', async () => {
  const { page, bridge, say } = open();
  const refused = expect(bridge.check('photo')).rejects.toThrow('no answer');
  await jest.advanceTimersByTimeAsync(10 * CHECK_TIMEOUT_MS);
  await refused;
  expect(page.restart).toHaveBeenCalledTimes(1);

  const verdict = bridge.check('photo');
  await say('ready');
  await say('verdict', { verdict: PASSED });
  expect(await verdict).toEqual(PASSED);
  expect(page.restart).toHaveBeenCalledTimes(2);
});
