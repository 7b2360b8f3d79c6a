import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { createPhotoForm, drawStreetScene } from '../../src';
import { createTipOff, describeContract } from './support';

describeContract(({ connectClient, connectCitizen, closeSubmission }) => {
  let sendAsOwner;
  let sendAsOther;

  beforeEach(async () => {
    sendAsOwner = await connectCitizen();
    sendAsOther = await connectCitizen();
  });

  async function submitTipOff(fields = {}) {
    return (await sendAsOwner('POST', '/tipoffs', createTipOff(fields))).body;
  }

  async function uploadPhoto() {
    const form = createPhotoForm(await drawStreetScene());
    return (await sendAsOwner('POST', '/media', form)).body.photoId;
  }

  describe('tip-offs', () => {
    it('answers with a ref and a PIN', async () => {
      expect(await sendAsOwner('POST', '/tipoffs', createTipOff())).toMatchObject({
        status: 201,
        body: {
          ref: expect.stringMatching(/^TP[A-Z2-9]{6}$/),
          pin: expect.stringMatching(/^\d{6}$/),
          status: 'Received',
        },
      });
    });

    it('answers a replay with the same receipt', async () => {
      const receipt = await submitTipOff();
      const replay = await sendAsOwner('POST', '/tipoffs', createTipOff({ id: receipt.id }));
      expect(replay).toMatchObject({ status: 200, body: receipt });
    });

    it('refuses a replay from another token', async () => {
      const { id } = await submitTipOff();
      const replay = await sendAsOther('POST', '/tipoffs', createTipOff({ id }));
      expect(replay).toMatchObject({ status: 409, body: { code: 'idConflict' } });
    });

    it('requires a token', async () => {
      const response = await connectClient()('POST', '/tipoffs', createTipOff());
      expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    });

    it('counts the description in code points', async () => {
      const problem = await submitTipOff({ description: '😀'.repeat(10) });
      expect(problem).toMatchObject({ status: 422, fieldErrors: { description: 'tooShort' } });
    });

    it('drops the name of an anonymous reporter', async () => {
      const { id } = await submitTipOff({ reporterName: 'Thabo Sample' });
      const { body } = await sendAsOwner('GET', `/submissions/${id}`);
      expect(body).toMatchObject({ id, anonymous: true });
      expect(body).not.toHaveProperty('reporterName');
    });

    it('hides a submission from another token', async () => {
      const { id } = await submitTipOff();
      expect((await sendAsOther('GET', `/submissions/${id}`)).status).toBe(404);
    });
  });

  describe('complaints', () => {
    function submitComplaint(stationId) {
      return sendAsOwner('POST', '/complaints', {
        id: randomUUID(),
        stationId,
        incidentDate: '2026-03-02',
        type: 'delay',
        description: 'Nobody came until the next afternoon.',
        name: 'Naledi Sample',
        phone: '+27835550145',
      });
    }

    it('answers with a CP ref', async () => {
      const [station] = (await sendAsOwner('GET', '/complaint-stations')).body.items;
      expect((await submitComplaint(station.id)).body.ref).toMatch(/^CP[A-Z2-9]{6}$/);
    });

    it('refuses an unknown station', async () => {
      const { body } = await submitComplaint(randomUUID());
      expect(body.fieldErrors).toEqual({ stationId: 'notFound' });
    });
  });

  describe('updates', () => {
    let id;
    let sendUpdate;

    beforeEach(async () => {
      ({ id } = await submitTipOff());
      const update = { id: randomUUID(), body: 'The plate ends in GP.' };
      sendUpdate = () => sendAsOwner('POST', `/submissions/${id}/messages`, update);
    });

    it('stores a replayed update once', async () => {
      const statuses = [(await sendUpdate()).status, (await sendUpdate()).status];
      expect(statuses).toEqual([201, 200]);
      expect((await sendAsOwner('GET', `/submissions/${id}`)).body.messages).toHaveLength(1);
    });

    it('refuses an update to a closed submission', async () => {
      await closeSubmission(id);
      expect(await sendUpdate()).toMatchObject({ status: 409, body: { code: 'submissionClosed' } });
    });

    it('accepts a replay after the submission was closed', async () => {
      await sendUpdate();
      await closeSubmission(id);
      expect((await sendUpdate()).status).toBe(200);
    });
  });

  describe('recovery', () => {
    it('moves the submission to the caller', async () => {
      const { id, ref, pin } = await submitTipOff();
      await sendAsOther('POST', '/recover', { ref: ` ${ref.toLowerCase()} `, pin });
      expect((await sendAsOther('GET', `/submissions/${id}`)).status).toBe(200);
      expect((await sendAsOwner('GET', `/submissions/${id}`)).status).toBe(404);
    });

    it('refuses the right PIN after five wrong ones', async () => {
      const { ref, pin } = await submitTipOff();
      const wrongPin = pin === '000000' ? '000001' : '000000';
      for (let attempt = 0; attempt < 5; attempt++) {
        expect((await sendAsOther('POST', '/recover', { ref, pin: wrongPin })).status).toBe(403);
      }
      const response = await sendAsOther('POST', '/recover', { ref, pin });
      expect(response).toMatchObject({ status: 429, body: { code: 'recoveryLocked' } });
      expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(3500);
    });
  });

  describe('photos', () => {
    it('serves a photo only to the owner of its submission', async () => {
      const photoId = await uploadPhoto();
      const { ref, pin } = await submitTipOff({ photoIds: [photoId] });
      await sendAsOther('POST', '/recover', { ref, pin });
      expect((await sendAsOther('GET', `/media/${photoId}`)).status).toBe(200);
      expect((await sendAsOwner('GET', `/media/${photoId}`)).status).toBe(404);
    });

    it('refuses a file that is not a JPEG', async () => {
      const response = await sendAsOwner('POST', '/media', createPhotoForm(Buffer.from('text')));
      expect(response.status).toBe(415);
    });

    it('names photoIds when an upload has expired', async () => {
      const problem = await submitTipOff({ photoIds: [randomUUID()] });
      expect(problem.fieldErrors).toEqual({ photoIds: 'notFound' });
    });
  });
});
