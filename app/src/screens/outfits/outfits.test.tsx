import { garments, outfits, planEntries } from '@hemline/domain';
import { userEvent } from '@testing-library/react-native';
import { aGarment, anOutfit, fill, openApp, phone, press, screen, server } from '../../../jest';

const tee = aGarment({ name: 'Tee' });
const jeans = aGarment({ name: 'Jeans', category: 'bottom', subtype: 'jeans' });
const dress = aGarment({ name: 'Dress', category: 'dress', subtype: 'midiDress' });
const pick = async name => userEvent.press(await screen.findByRole('checkbox', { name }));

beforeEach(() => {
  jest.setSystemTime(new Date(2027, 2, 10, 12));
  for (const garment of [tee, jeans, dress]) server.put(garments, garment);
});

test('a dress takes the place of a bottom, and a save that fails loses nothing', async () => {
  await openApp({ at: ['OutfitBuilder'] });
  expect(await screen.findByTestId('builder-save')).toBeDisabled();
  await pick('Tee');
  await press('builder-slot-bottom');
  await pick('Jeans');
  await pick('Dress');
  await fill('builder-name', '  “Friday” 👗 ');

  await phone.setOnline(false);
  await press('builder-save');
  expect(screen.getByTestId('builder-error')).toBeOnTheScreen();
  await phone.setOnline(true);
  await press('builder-save');
  expect(await screen.findByTestId('outfit-title')).toHaveTextContent('“Friday” 👗');
  expect(server.list(outfits)).toMatchObject([
    { name: '“Friday” 👗', itemIds: [tee.id, dress.id] },
  ]);
});

test('an outfit is planned, duplicated, and the copy deleted', async () => {
  const outfit = server.put(outfits, anOutfit([tee, jeans]));
  await openApp({ at: ['Outfit', { id: outfit.id }] });
  await press('outfit-plan');
  await press('day-sheet-2027-03-11');
  expect(server.list(planEntries)).toMatchObject([{ date: '2027-03-11', outfitId: outfit.id }]);

  await press('outfit-duplicate');
  await press('builder-save');
  expect(await screen.findByTestId('outfit-title')).toHaveTextContent('Friday (copy)');
  await press('outfit-delete');
  await press('dialog-confirm');
  expect(server.list(outfits)).toEqual([outfit]);
});

test('deleting a garment says which outfits use it', async () => {
  server.put(outfits, anOutfit([tee, jeans]));
  server.put(outfits, anOutfit([dress], { name: 'Party' }));
  await openApp({ at: ['Garment', { id: tee.id }] });
  await press('garment-delete');
  expect(screen.getByTestId('dialog')).toHaveTextContent(/out of the outfit “Friday”\./);
});
