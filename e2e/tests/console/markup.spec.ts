import { expect, test } from './support/fixtures';
import { getDetails, getRow, getThread, openRecord } from './support/inbox';
import { createComplaint, createTipOff } from './support/records';

const buildMarkup = (field) => `</p><b data-markup>${field}</b><script>x</script> &amp;`;

test('markup in every field of a tip-off is shown as text', async ({ backend, openConsole }) => {
  const tipOff = await createTipOff(backend, {
    description: buildMarkup('description'),
    suspectInfo: buildMarkup('suspect'),
    anonymous: false,
    reporterName: buildMarkup('name'),
    reporterPhone: '0821234567',
  });
  await tipOff.sendUpdate(buildMarkup('update'));
  const page = await openConsole('operator');
  await openRecord(page, tipOff);
  await page.getByRole('button', { name: 'Reveal details' }).click();

  await expect(getRow(page, tipOff)).toContainText('</p><b data-markup>');
  await expect(getDetails(page)).toContainText(buildMarkup('name'));
  for (const field of ['description', 'suspect', 'update']) {
    await expect(getThread(page)).toContainText(buildMarkup(field));
  }
  await expect(page.locator('[data-markup]')).toHaveCount(0);
});

test('markup in every field of a complaint is shown as text', async ({ backend, openConsole }) => {
  const email = "o'neil&amp@example.org";
  const complaint = await createComplaint(backend, {
    description: buildMarkup('description'),
    name: buildMarkup('name'),
    email,
  });
  const page = await openConsole('investigator');
  await openRecord(page, complaint);
  await page.getByRole('button', { name: 'Reveal details' }).click();

  await expect(getThread(page)).toContainText(buildMarkup('description'));
  await expect(getDetails(page)).toContainText(buildMarkup('name'));
  await expect(getDetails(page)).toContainText(email);
  await expect(page.locator('[data-markup]')).toHaveCount(0);
});

test('markup is shown as text on the referral sheet', async ({ backend, openConsole }) => {
  const page = await openConsole('operator');
  await openRecord(page, await createTipOff(backend, { description: buildMarkup('description') }));

  await page.getByRole('button', { name: 'Refer', exact: true }).click();
  await page.getByLabel('Refer to').fill(buildMarkup('destination'));
  await page.getByRole('button', { name: 'Refer and open sheet' }).click();

  const sheet = page.getByRole('article', { name: 'Referral sheet' });
  await expect(sheet).toContainText(buildMarkup('description'));
  await expect(sheet).toContainText(buildMarkup('destination'));
  await expect(page.locator('[data-markup]')).toHaveCount(0);
});
