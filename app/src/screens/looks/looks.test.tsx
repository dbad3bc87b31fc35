import { tryOns } from '@hemline/domain';
import { userEvent } from '@testing-library/react-native';
import { aGarment, aResult, aTryOn, openApp, press, screen, server } from '../../../jest';

async function openLooks() {
  await openApp();
  await press('tab-outfits');
  await press('outfits-show-looks');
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

  expect(await screen.findByText('To be deleted on 14 Mar')).toBeOnTheScreen();
  expect(screen.queryByText('Coat')).toBeNull();
  await press('looks-look');
  expect(await screen.findByTestId('result-keep')).toBeOnTheScreen();
});

test('two looks are compared side by side, each in any of its sizes', async () => {
  const results = [aResult('M'), aResult('L', { fit: 'loose' })];
  server.put(
    tryOns,
    aTryOn(aGarment({ name: 'Coat' }), { status: 'kept', sizes: ['M', 'L'], results }),
  );
  server.put(tryOns, aTryOn(aGarment()));
  await openLooks();
  await press('looks-compare');
  for (const look of screen.getAllByTestId('looks-look')) await userEvent.press(look);

  await press('compare-size-L');
  expect(screen.getAllByTestId('compare-look')).toHaveLength(2);
  expect(screen.getByText(/^Size L · Loose/)).toBeOnTheScreen();
});
