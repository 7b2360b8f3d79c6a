import { expectAccessible } from './support/accessibility';
import { test } from './support/fixtures';
import { TOURS } from './support/tours';

for (const { name, role, visitStates } of TOURS) {
  test(`axe reports no violation: ${name}`, async ({ backend, openConsole }) => {
    test.slow();
    const page = await openConsole(role);
    await visitStates({
      page,
      backend,
      onState: (stateName) => test.step(stateName, () => expectAccessible(page)),
    });
  });
}
