import type { Backend } from './backend';
import { TEST_LOGINS } from './testLogins';

export async function seedDatabase(backend: Backend) {
  for (const [role, { email, password }] of Object.entries(TEST_LOGINS)) {
    backend.runCommand(['staff', 'create', '--email', email, '--role', role], password);
  }
}
