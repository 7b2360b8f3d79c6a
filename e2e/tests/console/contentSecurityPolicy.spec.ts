import { expect, test } from '../../support/fixtures';
import { listPolicyViolations } from './support/fixtures';

test('an inline script is blocked and detected as a violation', async ({ openConsole }) => {
  const page = await openConsole();

  await page.evaluate(() => {
    const script = document.createElement('script');
    script.textContent = 'document.body.dataset.hasRun = "true"';
    document.head.append(script);
  });

  await expect.poll(() => listPolicyViolations(page)).toHaveLength(1);
  await expect(page.locator('body')).not.toHaveAttribute('data-has-run');
});
