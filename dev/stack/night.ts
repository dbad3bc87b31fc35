import { batches } from '@hemline/domain';
import { adminOf, runNight } from '../clients';
import { runningStack } from './description';
import { DEVELOPMENT_FOLDER } from './development';

const stack = await runningStack(DEVELOPMENT_FOLDER);
if (!stack) {
  console.error('Start Hemline first: npm start');
  process.exit(1);
}

const admin = adminOf(stack);
const { docs } = await admin.firestore.collection(batches.name).where('readyAt', '==', null).get();
const waiting = docs.map(snapshot => batches.read(snapshot.data()));
if (waiting.length === 0) console.log('No batch is waiting. Confirm one in the app first.');

await runNight(admin, waiting);
for (const { id } of waiting) {
  const { night, drawn, itemIds } = await admin.until(batches, id, batch => batch.readyAt !== null);
  console.log(`The batch of ${night} is ready: ${drawn} of ${itemIds.length} drawn.`);
}
// The Firebase clients keep their connections open.
process.exit();
