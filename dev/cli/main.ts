import { batch } from './batch';
import { report, runVerb } from './job';

// npm runs scripts in the project's root, but paths are meant from where they were typed.
process.chdir(process.env.INIT_CWD ?? '.');

async function run(words: string[]): Promise<boolean> {
  if (words[0] !== 'batch') return report(() => runVerb(words));
  try {
    await batch(words.slice(1));
    return true;
  } catch (error) {
    return report(() => Promise.reject(error as Error));
  }
}

process.exitCode = (await run(process.argv.slice(2))) ? 0 : 1;
