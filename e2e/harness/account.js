/** Signs out from Account, and waits for Onboarding. */
export async function signOut(app) {
  await app.go('account');
  await app.button('account.signOut.action').click();
  await app.page
    .getByRole('dialog')
    .getByText(app.t('account.signOut.action'), { exact: true })
    .click();
  await app.button('onboarding.start').waitFor();
}
