import path from 'node:path';
import { logFile, urlOf } from '@hemline/test/emulators';
import { describeLogins } from '../seed';
import { writeSamplePhotos } from '../seed/samplePhotos';
import { ROOT, runningStack, sampleShopUrl } from './description';
import { DEVELOPMENT_FOLDER, startDevelopmentStack } from './development';
import { onStop, stopOnInterrupt } from './interrupt';
import { servePreview } from './preview';

stopOnInterrupt(0);
const stack = (await runningStack(DEVELOPMENT_FOLDER)) ?? (await startDevelopmentStack());
onStop(await servePreview(stack, 'live'));
const samples = path.join(ROOT, 'build/samples');
await writeSamplePhotos(samples);

console.log(`
Hemline is running at ${urlOf(stack.ports.app)}

${describeLogins()}

A sample shop, for links to paste: ${sampleShopUrl(stack)}
Sample pictures are in ${samples}
The server's log is ${logFile(stack.folder)}
Ctrl-C stops it and keeps your data.`);
