const password = 'qapha-development';

export const TEST_LOGINS = {
  admin: { email: 'admin@qapha.test', password },
  operator: { email: 'operator@qapha.test', password },
  investigator: { email: 'investigator@qapha.test', password },
  publisher: { email: 'publisher@qapha.test', password },
};

export type TestRole = keyof typeof TEST_LOGINS;
