import { logFile, urlOf } from '@hemline/test/emulators';
import { describeLogins } from '../seed';
import { runningStack } from './description';
import { DEVELOPMENT_FOLDER, startDevelopmentStack } from './development';
import { onStop, stopOnInterrupt } from './interrupt';
import { servePreview } from './preview';

stopOnInterrupt(0);
const stack = (await runningStack(DEVELOPMENT_FOLDER)) ?? (await startDevelopmentStack());
onStop(await servePreview(stack, 'live'));

console.log(`
Hemline is running at ${urlOf(stack.ports.app)}

${describeLogins()}

The server's log is ${logFile(stack.folder)}
Ctrl-C stops it and keeps your data.`);
