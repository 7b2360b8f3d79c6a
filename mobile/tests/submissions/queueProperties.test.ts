import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { setDraft } from '@/services/submissions/submissionData';

import { createFakeDevice } from '../support/fakeDevice';
import { sendDraftsWithFaults } from './support/faultInjection';
import { listServerRecords, server, STATION } from './support/memoryServer';
import {
  createTipOffContent,
  createUpdateContent,
  deliverTipOff,
  DESCRIPTION,
  openSession,
} from './support/queueHarness';

const FAULTS = ['failBefore', 'failAfter', 'killBefore', 'killAfter'];

const COMPLAINT_FIELDS = {
  stationId: STATION.id,
  incidentDate: '2026-01-06',
  type: 'delay',
  description: DESCRIPTION,
  name: 'Thandi Mokoena',
  phone: '+27821234567',
};

/** Sends the drafts that `createContents` returns from a fresh phone, then relaunches cleanly. */
async function runScenario(createContents, faults) {
  await AsyncStorage.clear();
  server.state.submissions.clear();
  const device = createFakeDevice();
  const firstSession = await openSession(device);
  const contentsByDraftKey = await createContents(firstSession);
  for (const [draftKey, { photos }] of Object.entries(contentsByDraftKey)) {
    await firstSession.repository.commitChange((data) => setDraft(data, draftKey, { photos }), {
      photos,
    });
  }
  await firstSession.closeSession();

  const stepCount = await sendDraftsWithFaults(device, contentsByDraftKey, faults);
  return { stepCount, repository: (await openSession(device)).repository };
}

async function expectPhoneToMatchServer(repository) {
  const { queue, drafts, submissions } = repository.getData();
  expect({ queue, drafts }).toEqual({ queue: [], drafts: {} });
  expect(submissions).toHaveLength(server.state.submissions.size);
  for (const { submission, pin, ownerToken } of listServerRecords()) {
    expect(submissions).toContainEqual(expect.objectContaining({ ref: submission.ref }));
    expect(await repository.readCredentials(submission.id)).toEqual({ token: ownerToken, pin });
  }
}

it.each(FAULTS)(
  'delivers a tip-off with a photo once, with %s at each step in turn',
  async (fault) => {
    const createContents = () => ({ 'tip.general': createTipOffContent({ photoCount: 1 }) });
    const { stepCount } = await runScenario(createContents, []);
    expect(stepCount).toBeGreaterThan(15);

    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      const { repository } = await runScenario(createContents, { [stepIndex]: fault });

      expect(listServerRecords()).toMatchObject([
        { submission: { photoIds: [expect.any(String)] } },
      ]);
      await expectPhoneToMatchServer(repository);
    }
  },
);

it('delivers each submission exactly once and keeps its PIN under any sequence of faults', async () => {
  const faultArbitrary = fc.oneof(
    { arbitrary: fc.constant('none'), weight: 5 },
    fc.constantFrom(...FAULTS),
  );
  const property = fc.asyncProperty(
    fc.array(faultArbitrary, { maxLength: 200, size: 'max' }),
    fc.nat(3),
    async (faults, photoCount) => {
      const { repository } = await runScenario(async (session) => {
        const earlierId = await deliverTipOff(session);
        return {
          [`update.${earlierId}`]: createUpdateContent(earlierId, 'An update', 1),
          'tip.general': createTipOffContent({ photoCount }),
          complaint: { payload: { kind: 'complaint', fields: COMPLAINT_FIELDS }, photos: [] },
        };
      }, faults);

      const [earlier, ...created] = listServerRecords().map(({ submission }) => submission);
      expect(earlier.messages).toMatchObject([{ body: 'An update', photoId: expect.any(String) }]);
      expect(created.map(({ kind }) => kind).sort()).toEqual(['complaint', 'tip']);
      expect(created.find(({ kind }) => kind === 'tip').photoIds).toHaveLength(photoCount);
      await expectPhoneToMatchServer(repository);
    },
  );

  await fc.assert(property, { seed: 20_270_109, numRuns: 60 });
});
