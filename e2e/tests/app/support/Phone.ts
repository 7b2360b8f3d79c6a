import type { Page } from '@playwright/test';
import type { SubmissionReceipt } from '@qapha/api-types';
import { drawStreetScene } from '@qapha/dev';

import { expect, test as base } from '../../../support/fixtures';
import type { Translate } from '../../../support/translations';

export const TIP_OFF_DESCRIPTION =
  'A white bakkie stops behind the taxi rank most evenings around eight and hands out small packets.';

/** Drives the submission screens in any language. Every `key` is a translation key. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly t: Translate,
  ) {}

  getText(key: string, values?: Record<string, unknown>) {
    return this.page.getByText(this.t(key, values), { exact: true }).filter({ visible: true });
  }

  /** Matches the whole label, or its first part, such as a row's title. */
  getButton(key: string, values?: Record<string, unknown>) {
    const name = this.t(key, values);
    return this.page
      .getByRole('button', { name, exact: true })
      .or(this.page.getByRole('button').and(this.page.locator(`[aria-label^="${name}, "]`)));
  }

  getInput(key: string) {
    return this.page.getByRole('textbox', { name: this.t(key), exact: true });
  }

  async toggleSwitch(key: string) {
    await this.page.getByRole('switch', { name: this.t(key) }).click();
  }

  async selectOption(fieldKey: string, optionKey: string) {
    await this.getButton(fieldKey).click();
    await this.page.getByRole('radio', { name: this.t(optionKey), exact: true }).click();
  }

  async addLibraryPhoto(buttonKey = 'tipOff:photos.title', position = 1) {
    await this.getButton(buttonKey).click();
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton('submissions:photos.library').click();
    const file = { name: 'street.jpg', mimeType: 'image/jpeg', buffer: await drawStreetScene() };
    await (await fileChooser).setFiles(file);
    await expect(this.getButton('submissions:photos.remove', { position })).toBeVisible();
  }

  async fillTipOff(description = TIP_OFF_DESCRIPTION) {
    await this.selectOption('tipOff:category.label', 'tipOff:categories.drugs');
    await this.getInput('submissions:form.description').fill(description);
  }

  async startTipOff(description?: string) {
    await this.getButton('home:tipOff.title').click();
    await this.fillTipOff(description);
  }

  /** Fills every field except the phone number. */
  async fillComplaint() {
    await this.getButton('complaint:station.label').click();
    await this.page.getByRole('dialog').locator('input').fill('braam');
    await this.page.getByRole('radio', { name: 'Braamfontein' }).click();
    await this.getButton('complaint:date.label').click();
    await this.getButton('actions.done').click();
    await this.selectOption('complaint:type.label', 'complaint:types.refusedService');
    await this.getInput('submissions:form.description').fill(
      'The officer at the front desk would not open a case about my stolen phone.',
    );
    await this.getInput('submissions:form.name').fill('Lindiwe Dlamini');
  }

  /** Sends the open form, and checks that the receipt shows the server's ref and PIN. */
  async submitForm(buttonKey = 'tipOff:sendAnonymously'): Promise<SubmissionReceipt> {
    const response = this.page.waitForResponse(/\/(tipoffs|complaints)$/);
    await this.getButton(buttonKey).click();
    const receipt: SubmissionReceipt = await (await response).json();
    await expect(this.page.getByText(receipt.ref, { exact: true })).toBeVisible();
    await expect(this.page.getByLabel([...receipt.pin].join(' '))).toBeVisible();
    return receipt;
  }

  getRow({ ref }: SubmissionReceipt) {
    return this.page.getByRole('button', { name: ref });
  }

  async openDetailFromReceipt(receipt: SubmissionReceipt) {
    await this.getButton('submissions:receipt.openList').click();
    await this.getRow(receipt).click();
  }

  async openRecover() {
    await this.getButton('submissions:title').click();
    await this.getButton('submissions:recover.title').click();
  }

  async submitRecovery({ ref, pin }: Pick<SubmissionReceipt, 'ref' | 'pin'>) {
    await this.getInput('submissions:receipt.reference').fill(ref);
    await this.getInput('submissions:receipt.pin').fill(pin);
    const response = this.page.waitForResponse(/\/recover$/);
    await this.getButton('submissions:recover.submit').click();
    await response;
  }

  async sendUpdate(text: string) {
    await this.getInput('submissions:detail.updateLabel').fill(text);
    await this.getButton('submissions:detail.sendUpdate').click();
  }
}

export const test = base.extend<{ phone: Phone }>({
  phone: async ({ app, t }, provide) => provide(new Phone(app, t)),
});

export { expect };
