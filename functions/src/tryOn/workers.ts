import { randomUUID } from 'node:crypto';
import {
  type RefusalCode,
  type TryOn,
  tryOnFolder,
  tryOns,
  type TryOnStage,
} from '@hemline/domain';
import * as logger from 'firebase-functions/logger';
import { settleBatch } from '../batch/progress';
import { adapters, causeOf, type Changes, find, findOpenProfile, worker } from '../platform';
import { type PlannedPicture, planTryOn, type TryOnPlan } from './plan';
import { advance, endTryOn, withResult } from './progress';
import { NIGHT_QUEUE, PRIORITY_QUEUE, STANDARD_QUEUE } from './queues';
import { openStudio } from './studio';

interface Step {
  picture: PlannedPicture;
  quality: TryOn['quality'];
  stage: TryOnStage;
}

type Draw = Awaited<ReturnType<typeof openStudio>>;

/** Leaves out what a worker that died had already delivered. */
function stepsLeft({ results, quality }: TryOn, { pictures }: TryOnPlan): Step[] {
  const resultOf = ({ size }: PlannedPicture) => results.find(result => result.size === size);
  const standard = pictures.filter(picture => !resultOf(picture));
  const sharp = quality === 'hd' ? pictures.filter(picture => !resultOf(picture)?.hdPath) : [];
  return [
    ...standard.map((picture): Step => ({ picture, quality: 'standard', stage: 'otherSizes' })),
    ...sharp.map((picture): Step => ({ picture, quality: 'hd', stage: 'sharpening' })),
  ];
}

/** False where the try-on is no longer wanted, and the picture has been deleted again. */
async function deliver(tryOn: TryOn, draw: Draw, step: Step, next?: Step): Promise<boolean> {
  const { size } = step.picture;
  const { jpeg, ...drawn } = await draw(step.picture, step.quality);
  const path = `${tryOnFolder(tryOn)}/${randomUUID()}.jpg`;
  await adapters.mediaStore.put(path, jpeg);

  const withPicture = (current: TryOn): Changes<TryOn> =>
    step.quality === 'standard'
      ? withResult(current, { ...drawn, size, path, hdPath: null })
      : {
          results: current.results.map(old => (old.size === size ? { ...old, hdPath: path } : old)),
        };
  const stage = next?.stage ?? null;
  const wanted = await advance(tryOn, current => ({ ...withPicture(current), stage }));
  if (!wanted) await adapters.mediaStore.delete(path);
  return wanted;
}

const failureOf = (error: unknown) => causeOf(error, 'render_failed');

async function drawAll(tryOn: TryOn): Promise<void> {
  const report = (changes: Changes<TryOn>) =>
    advance(tryOn, ({ results, stage }) => (results.length > 0 ? { stage } : changes));

  const [plan, wanted] = await Promise.all([
    planTryOn(tryOn.profileId, tryOn.garmentIds),
    report({ status: 'rendering', stage: 'reading' }),
  ]);
  if (!wanted) return;
  const draw = await openStudio(tryOn, plan);
  await report({ stage: 'draping', sizes: plan.sizes, recommendedSize: plan.recommendedSize });

  const steps = stepsLeft(tryOn, plan);
  for (const [index, step] of steps.entries()) {
    try {
      if (!(await deliver(tryOn, draw, step, steps[index + 1]))) return;
    } catch (error) {
      // Only the first picture is promised.
      if (index === 0 && tryOn.results.length === 0) throw error;
      logger.warn('A further picture was left out.', {
        tryOnId: tryOn.id,
        cause: failureOf(error),
      });
    }
  }
}

async function render({ tryOnId }: { tryOnId: string }): Promise<void> {
  const tryOn = await find(tryOns, tryOnId);
  if (!tryOn) return;
  if (tryOn.deadlineAt !== null) {
    const cause = await drawAll(tryOn).then((): RefusalCode => 'render_failed', failureOf);
    await endTryOn(tryOn, cause);
  }
  if (tryOn.batchId) await settleBatch(tryOn.batchId);
  // Storing a picture may have made the folder of a deleted account anew.
  const { profileId } = tryOn;
  if (!(await findOpenProfile(profileId))) await adapters.mediaStore.deleteFolder(profileId);
}

export const renderStandard = worker(STANDARD_QUEUE, render);
export const renderPriority = worker(PRIORITY_QUEUE, render);
export const renderNight = worker(NIGHT_QUEUE, render);
