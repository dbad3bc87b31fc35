import {
  creditLedger,
  dayIn,
  ledgerEntryFor,
  redeemPurchaseCall,
  rewardAdCall,
  startAdCall,
} from '@hemline/domain';
import { fireEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { adapters, settings } from '@/services/settings';
import { openApp, phone, press, PROFILE_ID, screen, server, wait } from '../../../jest';

const aPurchase = productId => ({ productId, receipt: productId, finish: jest.fn(async () => {}) });
const grant = changes => () => ({
  granted: true,
  plan: 'free',
  premiumUntil: null,
  credits: 3,
  ...changes,
});
const expectBalance = text => expect(screen.getByTestId('credits-balance')).toHaveTextContent(text);

beforeEach(() => {
  settings.rewardedVideoUrl = 'https://videos.example/watch';
  adapters.billing = {
    getProducts: async () => [
      { id: 'credits_10', price: 3, currency: 'USD' },
      { id: 'credits_30', price: 6, currency: 'USD' },
      { id: 'premium_monthly', price: 8, currency: 'USD' },
    ],
    entitlements: async () => [],
  };
});

test('a pack is finished with the store only once the server has granted it', async () => {
  const pack = aPurchase('credits_30');
  adapters.billing.purchase = jest.fn(async () => pack);
  await openApp({ at: ['Credits'] });
  await press('product-credits_30');
  expect(screen.getByTestId('product-credits_30')).toHaveTextContent(/0\.20 a try-on.*Save 33%/);
  await press('credits-buy');
  expect(screen.getByTestId('credits-error')).toHaveTextContent(/payment went through/);
  expect(pack.finish).not.toHaveBeenCalled();

  adapters.billing.entitlements = async () => [pack];
  server.answer(redeemPurchaseCall, grant({ credits: 33 }));
  phone.setOnline(false);
  phone.setOnline(true);
  await wait();
  expectBalance('33 credits');
  expect(pack.finish).toHaveBeenCalled();
  expect(adapters.billing.purchase.mock.calls).toEqual([['credits_30']]);
});

test('backing out says nothing, a refusal says why, and neither reaches the server', async () => {
  const redeem = server.answer(redeemPurchaseCall, grant());
  adapters.billing.purchase = jest.fn().mockResolvedValueOnce(null).mockRejectedValue(new Error());
  await openApp({ at: ['Credits'] });
  await press('credits-buy');
  expect(screen.queryByTestId('credits-error')).toBeNull();
  await press('credits-buy');
  expect(screen.getByTestId('credits-error')).toHaveTextContent(/didn’t take the payment/);
  expect(redeem).not.toHaveBeenCalled();
});

test('restoring returns Premium and never packs, and Premium lapses while the app is open', async () => {
  const redeem = server.answer(
    redeemPurchaseCall,
    grant({ plan: 'premium', premiumUntil: Date.now() + 30_000 }),
  );
  adapters.billing.restore = async () => [aPurchase('credits_10'), aPurchase('premium_monthly')];
  await openApp({ at: ['Credits', { show: 'premium' }] });
  await press('credits-restore');
  expect(redeem.mock.calls).toEqual([[{ receipt: 'premium_monthly' }]]);
  expect(screen.getByText('You have Premium')).toBeOnTheScreen();

  await wait(60_000);
  expect(screen.getByTestId('credits-buy')).toBeOnTheScreen();
});

async function pageSays(data) {
  fireEvent(await screen.findByTestId('video-page'), 'message', { nativeEvent: { data } });
  await wait();
}

test('a video pays only on completion, and a lost reward is claimed without watching again', async () => {
  const start = server.answer(startAdCall, () => ({ ticketId: randomUUID() }));
  const reward = server.answer(rewardAdCall, grant({ credits: 4 }));
  reward.mockRejectedValueOnce(new Error());
  await openApp({ at: ['Credits'] });
  await press('credits-watch');
  await pageSays('halfway');
  await press('header-back');
  await press('dialog-confirm');
  expect(reward).not.toHaveBeenCalled();

  await press('credits-watch');
  fireEvent(await screen.findByTestId('video-page'), 'httpError');
  await press('video-retry');
  await pageSays('completed');
  await press('video-retry');
  const ticket = start.mock.results[2].value;
  expect(reward.mock.calls).toEqual([[ticket], [ticket]]);
  expectBalance('4 credits');
});

test('the sixth video waits for tomorrow, and offline nothing can be bought', async () => {
  const adsRewarded = { startsOn: dayIn('UTC', Date.now()), endsAt: Date.now() + 1e6, count: 5 };
  await openApp({ at: ['Credits'], profile: { adsRewarded } });
  expect(screen.getByTestId('credits-watch')).toBeDisabled();
  expect(screen.getByTestId('credits-videos-left')).toHaveTextContent('More tomorrow');
  phone.setOnline(false);
  expect(screen.getByTestId('needs-connection')).toBeOnTheScreen();
  expect(screen.getByTestId('credits-buy')).toBeDisabled();
});

test('without a store or a video page it says so, and the history still opens', async () => {
  delete adapters.billing;
  delete settings.rewardedVideoUrl;
  server.put(
    creditLedger,
    ledgerEntryFor({ profileId: PROFILE_ID, delta: -1, reason: 'tryon', ref: 'a' }, 1),
  );
  await openApp({ at: ['Credits'] });
  expect(screen.getByTestId('credits-unavailable')).toBeOnTheScreen();
  expect(screen.queryByTestId('credits-watch')).toBeNull();
  await press('credits-history');
  expect(await screen.findByTestId('history-entry')).toHaveTextContent(/Try-on.*−1/);
});
