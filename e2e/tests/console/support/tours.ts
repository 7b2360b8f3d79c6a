import { expect, type Page } from '@playwright/test';
import { type Backend, signInStaff, type TestRole } from '@qapha/dev';

import {
  createStaffMember,
  enrolTotp,
  NEW_PASSWORD,
  signOut,
  submitPasswordChange,
  submitSignIn,
} from './accounts';
import { clickButton } from './content';
import { CONTENT_TOURS } from './contentTours';
import { DIRECTORY_TOURS } from './directoryTours';
import {
  addNote,
  chooseOption,
  expectOption,
  getReplyBox,
  getRows,
  getThread,
  openRecord,
  sendReply,
  submitSearch,
} from './inbox';
import { overrideResponseFields } from './network';
import { createComplaint, createTipOff } from './records';

const DAY_MS = 24 * 60 * 60 * 1000;

export interface TourContext {
  page: Page;
  backend: Backend;
  /** Called once the page has reached the state `name`. */
  onState(name: string): Promise<void>;
}

export interface Tour {
  name: string;
  role?: TestRole;
  visitStates(context: TourContext): Promise<void>;
}

/** Drives the console through its pages, dialogs and states, for both axe and the screenshots. */
export const TOURS: Tour[] = [
  { name: 'sign-in and account', visitStates: visitAccountStates },
  { name: 'inbox list', role: 'operator', visitStates: visitListStates },
  { name: 'tip-off', role: 'admin', visitStates: visitTipOffStates },
  { name: 'long thread', role: 'operator', visitStates: visitLongThreadStates },
  { name: 'referral', role: 'operator', visitStates: visitReferralStates },
  { name: 'complaint', role: 'admin', visitStates: visitComplaintStates },
  { name: 'phone tip-off and templates', role: 'operator', visitStates: visitIntakeStates },
  { name: 'staff', role: 'admin', visitStates: visitStaffStates },
  { name: 'overview, audit log and retention', role: 'admin', visitStates: visitReportStates },
  ...CONTENT_TOURS,
  ...DIRECTORY_TOURS,
];

function waitForText(page: Page, text: string) {
  return expect(page.getByText(text).first()).toBeVisible();
}

async function visitDialog({ page, onState }: TourContext, name: string) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await onState(name);
  await clickButton(page, 'Close dialog');
}

async function visitAccountStates(context: TourContext) {
  const { page, backend, onState } = context;
  const member = await createStaffMember(backend, 'operator', 'Zanele Mthembu');
  await waitForText(page, 'Forgot your password?');
  await onState('sign-in');
  await submitSignIn(page, { ...member, password: 'not the password' });
  await waitForText(page, 'is not right');
  await onState('sign-in-refused');
  await submitSignIn(page, member);
  await clickButton(page, 'Change password');
  await onState('first-password-invalid');
  await submitPasswordChange(page, member.password, NEW_PASSWORD);
  await page.getByRole('link', { name: member.name }).click();
  await clickButton(page, 'Set up two-step sign-in');
  await waitForText(page, 'Cannot scan it?');
  await onState('totp-enrolment');
  await enrolTotp(page);
  await onState('recovery-codes');
  await clickButton(page, 'I have saved these codes');
  await onState('account');
  await clickButton(page, 'Get new recovery codes');
  await visitDialog(context, 'replace-recovery-codes');
  await signOut(page);
  await submitSignIn(page, { ...member, password: NEW_PASSWORD });
  await waitForText(page, 'Enter your code');
  await onState('sign-in-code');
}

async function visitListStates(context: TourContext) {
  const { page, onState } = context;
  await getRows(page).first().getByRole('checkbox').check();
  await clickButton(page, 'Filters');
  await onState('inbox-filters-and-selection');
  await clickButton(page, 'Close as spam');
  await visitDialog(context, 'close-as-spam');
  await clickButton(page, 'Keyboard shortcuts');
  await visitDialog(context, 'shortcuts');
  await page.goto(`/console/tip-offs/${crypto.randomUUID()}`);
  await submitSearch(page, 'aardvark');
  await waitForText(page, 'Nothing matches');
  await waitForText(page, 'This record is not available');
  await onState('inbox-no-results');
  await page.context().setOffline(true);
  await clickButton(page, 'Closed');
  await waitForText(page, 'This could not be loaded');
  await waitForText(page, 'No connection to the server');
  await onState('inbox-offline');
  await page.getByRole('link', { name: 'Overview' }).click();
  await waitForText(page, 'This page could not be shown');
  await onState('page-failed');
}

async function visitTipOffStates({ page, backend, onState }: TourContext) {
  const tipOff = await createTipOff(backend, { incidentAt: '2025-01-05T18:00:00Z' });
  await openRecord(page, tipOff);
  await clickButton(page, 'Claim');
  await chooseOption(page, 'Status', 'Under review');
  await expectOption(page, 'Status', 'Under review');
  await sendReply(
    page,
    'Thank you. Did you see any part of the number plate? Please do not go closer.',
  );
  await addNote(page, 'Same rank as last week’s report. Refer together.');
  await onState('tip-off-note');
  await clickButton(page, 'Reply to citizen');
  await getReplyBox(page).fill('Which side of the rank does it park on?');
  await tipOff.sendUpdate('It ends in GP and the left tail light is broken.');
  await expect(getThread(page)).toContainText('It ends in GP');
  await clickButton(page, 'Send reply');
  await onState('tip-off-conflict');
  await getReplyBox(page).clear();
  await clickButton(page, 'Mark as read');
  await expect(page.getByText('New update from the citizen')).toBeHidden();
  await onState('tip-off');
  await clickButton(page, 'Use a template');
  await onState('template-menu');
  await page.keyboard.press('Escape');
  await page.setViewportSize({ width: 1024, height: 700 });
  await clickButton(page, 'Assigned to: You');
  await onState('tip-off-1024');
}

async function visitLongThreadStates(context: TourContext) {
  const { page, backend, onState } = context;
  const tipOff = await createTipOff(backend);
  await tipOff.sendUpdate('They came back last night.');
  await openRecord(page, tipOff);
  await sendReply(page, 'Thank you. At what time?');
  await overrideResponseFields(page, `**/staff/submissions/${tipOff.id}`, {
    earlierMessageCount: 1200,
  });
  await openRecord(page, tipOff);
  await onState('long-thread');
  await clickButton(page, 'Show 1,200 earlier messages');
  await expect(page.getByRole('dialog')).toContainText('They came back');
  await visitDialog(context, 'earlier-messages');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

async function visitReferralStates(context: TourContext) {
  const { page, backend, onState } = context;
  const tipOff = await createTipOff(backend, {
    category: 'vehicleCrime',
    description:
      'Cars are stripped at night in the yard behind the old bakery. A tow truck brings them in after ten.',
    suspectInfo: 'Two men in blue overalls. One is called Bra Vusi.',
    anonymous: false,
    reporterName: 'Sipho Khumalo',
    reporterPhone: '0821234567',
    lat: -26.1951,
    lng: 28.0341,
    photoCount: 3,
  });
  await openRecord(page, tipOff);
  await waitForText(page, 'km from');
  await onState('tip-off-masked');
  await clickButton(page, 'Photo 1');
  await visitDialog(context, 'photo');
  await clickButton(page, 'Refer');
  await page.getByLabel('Refer to').fill('Vehicle Crime Unit, Johannesburg');
  await page.getByLabel('Case number').fill('CAS 214/01/2025');
  await page.getByRole('checkbox', { name: 'Photo 2' }).check();
  await onState('refer');
  await clickButton(page, 'Refer and open sheet');
  await waitForText(page, 'Confidential');
  await page.getByRole('img').evaluate((image: HTMLImageElement) => image.decode());
  await onState('referral-sheet');
}

async function visitComplaintStates(context: TourContext) {
  const { page, backend, onState } = context;
  await openRecord(page, await createComplaint(backend, { email: 'lindiwe@example.org' }));
  await clickButton(page, 'Reveal details');
  await waitForText(page, 'Lindiwe Dlamini');
  await clickButton(page, 'More actions');
  await onState('complaint-revealed');
  await page.getByRole('menuitem', { name: 'Link as a duplicate' }).click();
  await visitDialog(context, 'link-duplicate');
  await clickButton(page, 'More actions');
  await page.getByRole('menuitem', { name: 'Put on legal hold' }).click();
  await visitDialog(context, 'legal-hold');
  await chooseOption(page, 'Status', 'Closed');
  await onState('close');
  await clickButton(page, 'Close record');
  await expectOption(page, 'Status', 'Closed');
  await onState('complaint-closed');
}

async function visitIntakeStates(context: TourContext) {
  const { page, backend, onState } = context;
  await clickButton(page, 'Phone tip-off');
  await clickButton(page, 'Save and get PIN');
  await onState('phone-tip-off-invalid');
  await page
    .getByLabel('What happened')
    .fill('Cattle with changed brands are loaded at the silo on Thursdays.');
  await page.getByLabel('Category').selectOption('Stock theft');
  await clickButton(page, 'Save and get PIN');
  await waitForText(page, 'Read these to the caller');
  await onState('phone-tip-off-receipt');

  const staff = await signInStaff(backend.url, 'operator');
  await staff.fetchJson('POST', '/staff/reply-templates', {
    title: 'Ask for a landmark',
    body: 'Is there a shop, school or church nearby?',
  });
  await page.goto('/console/templates');
  await waitForText(page, 'Ask for a landmark');
  await onState('templates');
  await clickButton(page, 'Edit Ask for a landmark');
  await visitDialog(context, 'template-edit');
  await clickButton(page, 'Delete Ask for a landmark');
  await visitDialog(context, 'template-delete');
}

async function visitStaffStates(context: TourContext) {
  const { page, onState } = context;
  await page.goto('/console/staff');
  await clickButton(page, 'Add staff member');
  await page.getByRole('textbox', { name: 'Name' }).fill('Pieter van Wyk');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('pieter.vanwyk@qapha.test');
  await onState('staff-add');
  await clickButton(page, 'Add');
  await waitForText(page, 'Give this to');
  await visitDialog(context, 'staff-temporary-password');
  await onState('staff');
  for (const action of ['Edit', 'Reset', 'Disable']) {
    await clickButton(page, 'Actions for Pieter van Wyk');
    await page.getByRole('menuitem', { name: action }).click();
    await visitDialog(context, `staff-${action.toLowerCase()}`);
  }
}

async function visitReportStates(context: TourContext) {
  const { page, onState } = context;
  const intakeByDay = Array.from({ length: 30 }, (_, index) => ({
    date: new Date(Date.now() - (29 - index) * DAY_MS).toISOString().slice(0, 10),
    tipOffCount: 120 + ((index * 37) % 90),
    complaintCount: 10 + ((index * 13) % 25),
  }));
  await overrideResponseFields(page, '**/staff/overview?*', { intakeByDay });
  await page.goto('/console/overview');
  await waitForText(page, 'Intake by day');
  await onState('overview');
  await page.getByText('Complaints by station').evaluate((heading) => heading.scrollIntoView());
  await onState('overview-rankings');
  await page.goto('/console/audit');
  await expect(page.getByRole('table')).toBeVisible();
  await onState('audit-log');
  await page.goto('/console/retention');
  await page.getByLabel('Days to keep a closed record').fill('365');
  await onState('retention');
  await clickButton(page, 'Review change');
  await waitForText(page, 'No record is due');
  await visitDialog(context, 'retention-confirm');
  await page.goto('/console/unknown');
  await waitForText(page, 'Page not found');
  await onState('not-found');
}
