import {
  garments,
  LIMITS,
  outfits,
  planEntries,
  stylistCall,
  stylistMessages,
  wordsAlone,
} from '@hemline/domain';
import { randomUUID } from 'node:crypto';
import { aGarment, fill, openApp, phone, press, PROFILE_ID, screen, server } from '../../../jest';

const tee = aGarment();
const wished = aGarment({
  name: 'Red skirt',
  category: 'bottom',
  subtype: 'skirt',
  owned: false,
  status: 'wishlist',
});

function answerWithTheTee({ requestId, text, garmentId = null }) {
  const shared = { profileId: PROFILE_ID, garmentId };
  const itemIds = [tee.id, garmentId].filter(Boolean);
  const advice = {
    ...wordsAlone('Wear the tee.', ['Warmer']),
    ownedItemIds: [tee.id],
    outfit: { name: 'Brunch', itemIds, date: '2031-05-04' },
  };
  return [
    {
      ...wordsAlone(text),
      ...shared,
      id: requestId,
      role: 'user',
      questionId: null,
      createdAt: Date.now(),
    },
    {
      ...advice,
      ...shared,
      id: randomUUID(),
      role: 'stylist',
      questionId: requestId,
      createdAt: Date.now() + 1,
    },
  ].map(message => server.put(stylistMessages, message));
}

const openStylist = () => openApp({ at: ['Tabs', { screen: 'Stylist' }] });

beforeEach(() => [tee, wished].forEach(garment => server.put(garments, garment)));

test('a question that fails stays, and is sent again under the same id', async () => {
  const stylist = server.answer(stylistCall, answerWithTheTee);
  stylist.mockRejectedValueOnce(new Error());
  await openStylist();
  await fill('stylist-field', ' brunch ');
  await press('stylist-send');
  expect(screen.getByTestId('speech-user')).toHaveTextContent('brunch');

  await press('stylist-error-action');
  expect(await screen.findByText('Wear the tee.')).toBeOnTheScreen();
  expect(screen.getAllByTestId('speech-user')).toHaveLength(1);
  expect(stylist.mock.calls[1]).toEqual(stylist.mock.calls[0]);

  await press('stylist-plan');
  await press('day-sheet-2031-05-04');
  const [outfit] = server.list(outfits);
  expect(outfit).toMatchObject({ name: 'Brunch', source: 'stylist', itemIds: [tee.id] });
  expect(server.list(planEntries)).toMatchObject([{ date: '2031-05-04', outfitId: outfit.id }]);
});

test('a wishlist piece is styled with what is owned, and leads to a try-on of both', async () => {
  server.answer(stylistCall, answerWithTheTee);
  await openApp({ at: ['Garment', { id: wished.id }] });
  await press('garment-style');
  await press('stylist-try-on');
  expect(await screen.findByTestId('try-on-screen')).toHaveTextContent(/Navy T-shirt.*Red skirt/);
});

test('a message that is too long, or written offline, is kept and not sent', async () => {
  await openStylist();
  await fill('stylist-field', 'x'.repeat(LIMITS.messageCharacters + 1));
  expect(screen.getByTestId('stylist-field-error')).toHaveTextContent(/2000/);
  expect(screen.getByTestId('stylist-send')).toBeDisabled();

  await fill('stylist-field', 'gym');
  await phone.setOnline(false);
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByTestId('stylist-send')).toBeDisabled();
  expect(screen.getByTestId('stylist-field')).toHaveDisplayValue('gym');
});
