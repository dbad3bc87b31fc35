import { tryOns } from '@hemline/domain';
import { aGarment, aTryOn, openApp, press, screen, server } from '../../../jest';

async function openLooks() {
  await openApp();
  await press('tab-looks');
}

test('with no looks, it leads to the wardrobe', async () => {
  await openLooks();
  await press('looks-choose');
  expect(screen.getByTestId('tab-wardrobe')).toBeSelected();
});

test('an undecided look says when it will be deleted, and an old failure is left out', async () => {
  server.put(tryOns, aTryOn(aGarment({ name: 'Coat' }), { status: 'failed', createdAt: 1 }));
  server.put(tryOns, aTryOn(aGarment()));
  await openLooks();

  expect(await screen.findByText('Deleted on 14 Mar unless saved')).toBeOnTheScreen();
  expect(screen.queryByText('Coat')).toBeNull();
  await press('looks-look');
  expect(await screen.findByTestId('result-keep')).toBeOnTheScreen();
});
