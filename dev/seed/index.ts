import { adminOf, signUp, TEST_PASSWORD } from '../clients';
import type { Stack } from '../stack';
import { LOGINS } from './logins';

/** Makes any test login that is missing. They can sign in at once, and fill in the background. */
export async function seedLogins(stack: Stack): Promise<void> {
  const admin = adminOf(stack);
  const { users } = await admin.auth.getUsers(LOGINS.map(({ email }) => ({ email })));
  const missing = LOGINS.filter(login => users.every(({ email }) => email !== login.email));
  let filling = Promise.resolve();
  for (const { email, fill } of missing) {
    const shopper = await signUp(stack, email);
    filling = filling.then(() => fill(shopper, admin)).catch(console.error);
  }
}

export function describeLogins(): string {
  const rows = LOGINS.map(({ email, about }) => `  ${email.padEnd(24)}${about}`);
  return [`Sign up, or use a test login with the password ${TEST_PASSWORD}`, ...rows].join('\n');
}
