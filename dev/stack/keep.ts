import { logFile, urlOf } from '@hemline/test/emulators';
import { KEPT_FOLDER } from './description';
import { onStop, stopOnInterrupt } from './interrupt';
import { servePreview } from './preview';
import { startStack } from './stack';

stopOnInterrupt(0);
const stack = await startStack(KEPT_FOLDER, { portOffset: 10_000 });
onStop(stack.stop);
onStop(await servePreview(stack, 'still'));

console.log(`Until Ctrl-C, \`npm test -- STAGE\` uses this stack.
App  ${urlOf(stack.ports.app)}
Log  ${logFile(stack.folder)}`);
