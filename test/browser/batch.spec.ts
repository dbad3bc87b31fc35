import { plantCopies, runNight } from '@hemline/dev/clients';
import { drawFigure } from '@hemline/dev/samples/figure';
import { batches } from '@hemline/domain';
import { expect, test } from './fixtures';
import { dragBy } from './phone';

test('a whole night from queue to Looks, and acceptance 11: the next is locked', async ({
  page,
  shopper,
  admin,
  signIn,
  addGarment,
}) => {
  const { profileId } = shopper;
  const tee = await addGarment('tee');
  await plantCopies(admin, profileId, tee, 2);
  await admin.setCredits(profileId, 2);
  await signIn({ path: '/batch', photo: await drawFigure() });

  await page.getByTestId('batch-choose').click();
  for (const name of [tee.name, `${tee.name} 1`, `${tee.name} 2`]) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await page.getByTestId('piece-picker-done').click();
  await expect(page.getByTestId('batch-short')).toContainText('1 credit short');
  await page.getByTestId('batch-confirm').click();
  await page.getByTestId('dialog-confirm').click();
  // The snapshot can show this button before the call returns and the draft is cleared.
  await expect(page.getByTestId('batch-cancel')).toBeEnabled();
  expect(await admin.files(`${profileId}/uploads`)).toHaveLength(1);

  await page.goto('about:blank');
  const [batch] = await admin.list(batches, profileId);
  await runNight(admin, [batch]);
  await admin.until(batches, batch.id, ({ status }) => status === 'ready');
  expect(await admin.files(`${profileId}/uploads`)).toEqual([]);

  await page.goto('/');
  const expectHeading = name =>
    expect(page.getByRole('heading', { name, exact: true })).toBeInViewport();
  await expectHeading('1 of 2');
  await dragBy(page.getByTestId('morning-card'), 0, 200);
  await expectHeading('2 of 2');
  await page.getByTestId('morning-undo').click();
  await expectHeading('1 of 2');
  await dragBy(page.getByTestId('morning-card'), 0, -200);
  await expectHeading('2 of 2');
  await page.getByTestId('morning-discard').click();
  await expectHeading('Keeping 1 of 2');
  await expect(page.getByTestId('morning-skipped')).toContainText(`${tee.name} 2`);
  await page.getByTestId('morning-done').click();

  await page.getByTestId('toast-action').click();
  await expect(page.getByTestId('looks-look')).toHaveCount(1);
  await expect(page.getByTestId('looks-look')).toHaveAccessibleName(`You wearing ${tee.name}`);

  await page.getByTestId('tab-wardrobe').click();
  await page.getByTestId('wardrobe-batch').click();
  await expectHeading('This week’s batch is used');
  await expect(page.getByTestId(/batch-(choose|confirm)/)).toHaveCount(0);
  await page.getByTestId('batch-premium').click();
  await page.getByTestId('credits-buy').click();
  await expect(page.getByTestId('batch-choose')).toBeVisible();
});
