import type { Admin, Shopper } from '../clients';
import { giveFullWardrobe } from './fullWardrobe';
import { givePlannedWeek } from './plannedWeek';
import { giveStarterWardrobe } from './starter';

interface Login {
  email: string;
  about: string;
  /** Runs once, on the new account. */
  fill: (shopper: Shopper, admin: Admin) => Promise<void>;
}

export const LOGINS: Login[] = [
  {
    email: 'free@hemline.test',
    about: '20 credits',
    async fill(shopper, admin) {
      await admin.setCredits(shopper.profileId, 20);
      await giveStarterWardrobe(shopper, admin);
    },
  },
  {
    email: 'premium@hemline.test',
    about: 'Premium',
    async fill(shopper, admin) {
      await admin.makePremium(shopper.profileId);
      await giveStarterWardrobe(shopper, admin);
    },
  },
  {
    email: 'wardrobe@hemline.test',
    about: '20 credits, a full wardrobe and a planned week, which take a minute to fill',
    async fill(shopper, admin) {
      await admin.setCredits(shopper.profileId, 20);
      await giveFullWardrobe(shopper, admin);
      await giveStarterWardrobe(shopper, admin);
      await givePlannedWeek(shopper, admin);
    },
  },
];
