import { constants, setPriority } from 'node:os';
import { clearFirestore } from '@hemline/test/emulators';
import { execa, parseCommandString } from 'execa';
import { ROOT } from '../stack/description';
import { onStop, stopAll, stopOnInterrupt } from '../stack/interrupt';
import { type Stage, STAGES } from './stages';

type Named = [name: string, stage: Stage];

const [only, ...options] = process.argv.slice(2);
// Compilers and test renderers spend less time collecting garbage with a larger young generation.
const environment = { NODE_OPTIONS: '--max-semi-space-size=64', ...process.env };
const failed: string[] = [];

/** Stages that run side by side print only when they fail. */
async function run([name, { command, needs }]: Named, stackFolder?: string): Promise<void> {
  const subprocess = execa({
    cwd: ROOT,
    env: { ...environment, HEMLINE_STACK: stackFolder },
    extendEnv: false,
    preferLocal: true,
    reject: false,
    all: true,
    stdio: only ? 'inherit' : 'pipe',
  })`${parseCommandString(command)} ${options}`;
  // The stages on the stack are the longer lane, so the others yield the CPU to them.
  if (!only && !needs && subprocess.pid)
    setPriority(subprocess.pid, constants.priority.PRIORITY_LOW);
  const result = await subprocess;
  if (result.failed) {
    failed.push(name);
    console.log(result.all ?? '');
  }
  console.log(`${result.failed ? '✗' : '✓'} ${name} (${Math.round(result.durationMs / 1000)} s)`);
}

/** One stage may use the kept stack. A whole run has its own, and a release build of the app. */
async function openStack(needs: Stage['needs'][]) {
  const { joinKeptStack, startFreshStack } = await import('../stack/stack');
  const { installRelease } = await import('../stack/functions');
  const isRelease = needs.includes('release');
  const kept = only && !isRelease && (await joinKeptStack());
  if (kept) return kept;
  const stack = await startFreshStack(isRelease ? { buildFunctions: installRelease } : {});
  onStop(stack.stop);
  if (needs.includes('app')) {
    const { servePreview } = await import('../stack/preview');
    onStop(await servePreview(stack, 'built'));
  }
  return stack;
}

async function runOnStack(stages: Named[]): Promise<void> {
  if (stages.length === 0) return;
  try {
    const { folder, ports } = await openStack(stages.map(([, { needs }]) => needs));
    for (const [index, stage] of stages.entries()) {
      // The emulator's queries slow down with every stored document.
      if (index > 0) await clearFirestore(ports);
      await run(stage, folder);
    }
  } catch (error) {
    console.error(error);
    failed.push('stack');
  } finally {
    await stopAll();
  }
}

const chosen = Object.entries(STAGES).filter(([name, { needs }]) =>
  only ? name === only : needs !== 'release',
);
if (chosen.length === 0) {
  console.error(`There is no such stage. Choose from: ${Object.keys(STAGES).join(', ')}`);
  process.exit(2);
}

const waiting = chosen.filter(([, { needs }]) => !needs);
async function runWaiting(): Promise<void> {
  for (let stage = waiting.shift(); stage; stage = waiting.shift()) await run(stage);
}

// Two lanes, for two cores.
stopOnInterrupt(1);
await Promise.all([
  runWaiting(),
  runOnStack(chosen.filter(([, { needs }]) => needs)).then(runWaiting),
]);

if (failed.length > 0) console.error(`\nFailed: ${failed.join(', ')}`);
process.exit(failed.length > 0 ? 1 : 0);
