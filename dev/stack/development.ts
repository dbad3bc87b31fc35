import path from 'node:path';
import { runSchedule, saveData, scheduledFunctions } from '@hemline/test/emulators';
import { seedLogins } from '../seed';
import { type Stack, stackFolder } from './description';
import { onStop } from './interrupt';
import { startStack } from './stack';

export const DEVELOPMENT_FOLDER = stackFolder('development');

const TICK_MS = 60_000;

/** The stack that keeps its data, runs the schedules and has the test logins. */
export async function startDevelopmentStack(): Promise<Stack> {
  console.log('Starting the emulators…');
  const dataFolder = path.join(DEVELOPMENT_FOLDER, 'data');
  const stack = await startStack(DEVELOPMENT_FOLDER, { portOffset: 0, dataFolder });
  const schedules = await scheduledFunctions(stack.ports);

  // Saving as it goes means that a crash loses a minute at most.
  const tick = async () => {
    await saveData(stack.ports, dataFolder);
    for (const name of schedules) await runSchedule(stack.ports, name);
  };
  const timer = setInterval(() => void tick().catch(console.error), TICK_MS);
  onStop(() => {
    clearInterval(timer);
    console.log('\nSaving your data…');
    return stack.stop();
  });

  await seedLogins(stack);
  return stack;
}
