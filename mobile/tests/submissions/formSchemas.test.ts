import { complaintSchema, createComplaintValues } from '@/services/forms/complaintForm';
import { recoverySchema } from '@/services/forms/recoveryForm';
import { createTipOffValues, tipOffSchema } from '@/services/forms/tipOffForm';
import { normalizePhoneNumber } from '@/utils/phoneNumber';

const description = 'A description that is long enough.';

function parseTipOff(fields) {
  return tipOffSchema.safeParse(createTipOffValues({ category: 'drugs', description, ...fields }));
}

function parseComplaint(fields) {
  const validFields = {
    stationId: 'id',
    incidentDate: '2026-01-06',
    type: 'delay',
    description,
    name: 'Thandi',
    phone: '0821234567',
  };
  return complaintSchema.safeParse(createComplaintValues({ ...validFields, ...fields }));
}

function getErrorCodes({ error }) {
  return Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []);
}

afterEach(() => jest.useRealTimers());

describe('a tip-off', () => {
  it.each([
    ['ten emoji', '😀'.repeat(10), { description: 'tooShort' }],
    ['19 letters between spaces', `  ${'a'.repeat(19)}\n`, { description: 'tooShort' }],
    ['20 letters', 'a'.repeat(20), {}],
    ['2,000 times ḓ', 'ḓ'.repeat(2000), {}],
    ['2,000 emoji', '😀'.repeat(2000), {}],
    ['2,001 letters', 'a'.repeat(2001), { description: 'tooLong' }],
  ])('with a description of %s', (_name, description, expectedCodes) => {
    expect(getErrorCodes(parseTipOff({ description }))).toEqual(expectedCodes);
  });

  it('drops the name and phone when anonymous', () => {
    const { data } = parseTipOff({ reporterName: 'Thandi', reporterPhone: '0821234567' });

    expect(data.payload.fields).toEqual({ anonymous: true, category: 'drugs', description });
  });

  it('requires a name and phone when not anonymous', () => {
    expect(getErrorCodes(parseTipOff({ anonymous: false }))).toEqual({
      reporterName: 'required',
      reporterPhone: 'required',
    });
  });

  it('keeps a coordinate of zero', () => {
    expect(parseTipOff({ lat: 0, lng: 0 }).data.payload.fields).toMatchObject({ lat: 0, lng: 0 });
  });
});

describe('a complaint', () => {
  it.each([
    ['2026-03-10', {}],
    ['2026-03-11', { incidentDate: 'inFuture' }],
  ])('dated %s and sent on 10 March at 00:30 in South Africa', (incidentDate, expectedCodes) => {
    jest.useFakeTimers({ now: new Date('2026-03-10T00:30:00+02:00') });

    expect(getErrorCodes(parseComplaint({ incidentDate }))).toEqual(expectedCodes);
  });

  it('reports every missing field at once', () => {
    expect(getErrorCodes(complaintSchema.safeParse(createComplaintValues()))).toEqual({
      stationId: 'required',
      incidentDate: 'required',
      type: 'required',
      description: 'tooShort',
      name: 'required',
      phone: 'required',
    });
  });

  it('refuses a malformed phone number and e-mail address', () => {
    expect(getErrorCodes(parseComplaint({ phone: '082', email: 'thandi@' }))).toEqual({
      phone: 'invalid',
      email: 'invalid',
    });
  });
});

it('reads a ref and PIN as people write them down', () => {
  expect(recoverySchema.parse({ reference: ' tp7k-2m9q ', pin: '012 345' })).toEqual({
    reference: 'TP7K2M9Q',
    pin: '012345',
  });
});

it.each([
  ['082 123 4567', '+27821234567'],
  ['+27 (0)82 123-4567', '+27821234567'],
  ['27821234567', '+27821234567'],
  ['0027 82 123 4567', '+27821234567'],
  ['(027) 213 4567', '+27272134567'],
  ['\u202a+27 82 123 4567\u202c', '+27821234567'],
  ['+263 (0)77 123 4567', '+263771234567'],
  ['082 123 456', null],
  ['+27 82 123 45678', null],
  ['082 CALL NOW', null],
])('normalises the phone number %s to %s', (text, expected) => {
  expect(normalizePhoneNumber(text)).toBe(expected);
});
