import { signInAsNewMember, submitSignIn } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createTipOff, createUniqueWord } from './support/records';

async function chooseMemberAction(admin, member, action) {
  await admin.goto('/console/staff');
  await admin.getByRole('button', { name: `Actions for ${member.name}` }).click();
  await admin.getByRole('menuitem', { name: action }).click();
}

function readTemporaryPassword(admin) {
  return admin.getByRole('group', { name: 'Temporary password' }).locator('code').innerText();
}

test('a new staff member signs in with the temporary password and must replace it', async ({
  openConsole,
}) => {
  const email = `${createUniqueWord()}@qapha.test`;
  const admin = await openConsole('admin');
  await admin.getByRole('link', { name: 'Staff', exact: true }).click();
  await admin.getByRole('button', { name: 'Add staff member' }).click();
  await admin.getByRole('textbox', { name: 'Name' }).fill('Naledi Mokoena');
  await admin.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await admin.getByRole('radio', { name: 'Investigator' }).check();
  await admin.getByRole('button', { name: 'Add', exact: true }).click();

  const page = await openConsole();
  await submitSignIn(page, { email, password: await readTemporaryPassword(admin) });

  await expect(page.getByRole('heading', { name: 'Choose your own password' })).toBeVisible();
  await expect(admin.getByRole('row', { name: email })).toContainText('Investigator');
});

test('disabling a staff member ends their open session', async ({ backend, openConsole }) => {
  const page = await openConsole();
  const member = await signInAsNewMember(page, backend, 'operator');
  const admin = await openConsole('admin');

  await chooseMemberAction(admin, member, 'Disable');
  await admin.getByRole('button', { name: 'Disable' }).click();

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await submitSignIn(page, member);
  await expect(page.getByRole('alert')).toContainText('not right');
});

test('a reset replaces the password with a temporary one', async ({ backend, openConsole }) => {
  const page = await openConsole();
  const member = await signInAsNewMember(page, backend, 'operator');
  const admin = await openConsole('admin');

  await chooseMemberAction(admin, member, 'Reset sign-in');
  await admin.getByRole('button', { name: 'Reset', exact: true }).click();
  await submitSignIn(page, { ...member, password: await readTemporaryPassword(admin) });

  await expect(page.getByRole('heading', { name: 'Choose your own password' })).toBeVisible();
});

test('the last admin cannot give up the role', async ({ openConsole }) => {
  const admin = await openConsole('admin');
  const session = await (await admin.request.get('/staff/sessions/current')).json();

  await chooseMemberAction(admin, session, 'Edit name and role');
  await admin.getByRole('radio', { name: 'Operator' }).check();
  await admin.getByRole('button', { name: 'Save' }).click();

  await expect(admin.getByRole('alert')).toContainText('last active admin');
});

const SECTIONS_BY_ROLE = {
  operator: ['Tip-offs', 'Overview', 'People of interest', 'Reply templates'],
  investigator: ['Tip-offs', 'Complaints', 'Overview', 'People of interest', 'Reply templates'],
  publisher: [
    'Alerts',
    'People of interest',
    'Stations',
    'Statistics',
    'EHW and GBV pages',
    'Social channels',
  ],
};

for (const [role, sections] of Object.entries(SECTIONS_BY_ROLE)) {
  test(`the ${role} is offered only the sections of that role`, async ({ openConsole }) => {
    const page = await openConsole(role);

    await page.goto('/console/staff');

    await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
    const links = page.getByRole('navigation', { name: 'Main' }).getByRole('link');
    expect(await links.evaluateAll((elements) => elements.map(({ title }) => title))).toEqual([
      ...sections,
      'My account',
    ]);
  });
}

test('an operator cannot open a corruption tip-off by its address', async ({
  backend,
  openConsole,
}) => {
  const tipOff = await createTipOff(backend, { category: 'corruption' });
  const page = await openConsole('operator');

  await page.goto(tipOff.consolePath);

  await expect(page.getByText('This record is not available')).toBeVisible();
});
