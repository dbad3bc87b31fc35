import { expect, test } from './fixtures';

test('acceptance 1: a new account has an empty wardrobe and 3 credits', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('welcome-create').click();
  await page.getByTestId('credentials-email').fill(`${crypto.randomUUID()}@hemline.test`);
  await page.getByTestId('credentials-password').fill('a long password');
  await page.getByTestId('credentials-submit').click();
  await page.getByTestId('onboarding-later').click();
  await expect(page.getByText('Add your first garment')).toBeVisible();

  await page.getByTestId('header-profile').click();
  await expect(page.getByTestId('profile-credits')).toHaveText('3');

  await page.reload();
  await expect(page.getByTestId('profile-credits'), 'the login is kept').toHaveText('3');
});

test('a wrong password and a lost connection are explained, and can be retried', async ({
  page,
  context,
  shopper,
}) => {
  const submit = page.getByTestId('credentials-submit');
  const error = page.getByTestId('credentials-error');
  await page.goto('/');
  await page.getByTestId('welcome-sign-in').click();
  await page.getByTestId('credentials-email').fill(shopper.email);
  await page.getByTestId('credentials-password').fill('not the password');
  await submit.click();
  await expect(error).toContainText('don’t match');

  await page.getByTestId('credentials-password').fill(shopper.password);
  await context.setOffline(true);
  await submit.click();
  await expect(error).toContainText('connection');

  await context.setOffline(false);
  await submit.click();
  await expect(page.getByTestId('photo-guide')).toBeVisible();
});
