import { i18n } from '@/i18n';
import { createFormatters } from '@/utils/formatters';

function getFormatters(language) {
  return createFormatters(i18n.getFixedT(language));
}

test.each([
  ['en', '1,234,567.5'],
  ['zu', '1,234,567.5'],
  ['xh', '1\u00a0234\u00a0567.5'],
  ['af', '1\u00a0234\u00a0567,5'],
])('%s formats a number as %s', (language, expected) => {
  expect(getFormatters(language).formatNumber(1_234_567.5, 1)).toBe(expected);
});

test.each([
  ['zu', '9 Mas 2026'],
  ['xh', '9 Mat 2026'],
  ['af', '9 Mrt 2026'],
])('%s formats a date as %s', (language, expected) => {
  expect(getFormatters(language).formatDate('2026-03-09')).toBe(expected);
});

describe('without a native Intl.PluralRules, as on Hermes', () => {
  const NativePluralRules = Intl.PluralRules;
  let translate;

  beforeAll(() => {
    delete Intl.PluralRules;
    jest.isolateModules(() => {
      translate = jest.requireActual('@/i18n').i18n.t;
    });
  });
  afterAll(() => {
    Intl.PluralRules = NativePluralRules;
  });

  test.each([
    ['zu', 0, 'Umphumela ongu-0'],
    ['zu', 1, 'Umphumela ongu-1'],
    ['zu', 2, 'Imiphumela engu-2'],
    ['xh', 1, 'Isiphumo esi-1'],
    ['xh', 2, 'Iziphumo ezi-2'],
    ['af', 0, '0 resultate'],
    ['af', 1, '1 resultaat'],
  ])('%s pluralises a count of %d as %s', (language, count, expected) => {
    expect(translate('stations:sheet.matches', { lng: language, count })).toBe(expected);
  });
});
