import { MAX_SYNC_RECORDS } from '@gaugelark/core/api/sync';
import { driveFourHours, SimulatedPhone } from '@gaugelark/core/drive/testing/simulatedPhone';
import { figuresOf } from '@gaugelark/core/sessions/sessionFigures';
import type { UnsentBatch } from '@gaugelark/core/storage/sessionStore';
import { expect, test } from './support/fixtures';
import { createOrganisation, signInByApi } from './support/organisation';

function entriesOf({ session, samples, steps, receipt }: UnsentBatch) {
  return [
    { kind: 'session', revision: receipt.revision, record: session },
    ...samples.map((record) => ({ kind: 'sample', revision: 1, record })),
    ...steps.map((record) => ({ kind: 'step', revision: 1, record })),
  ];
}

test('four rough hours end with the same samples on the device and the server', async ({
  server,
}) => {
  const org = await createOrganisation(server);
  const { email, userId } = await org.addMember();
  const owner = { memberId: userId, serverUrl: server.url };
  const phone = new SimulatedPhone({ owner });
  let engineer = await signInByApi(server, email);
  const statuses = new Set<number>();

  async function sendWaiting() {
    for (;;) {
      const batch = await phone.sessions.readUnsent(phone.id, owner, MAX_SYNC_RECORDS - 1);
      if (!batch) return;
      const { status } = await engineer.attempt('sync', { body: { records: entriesOf(batch) } });
      statuses.add(status);
      if (status !== 200) return;
      await phone.sessions.acknowledge(batch.receipt);
    }
  }

  await driveFourHours(phone, async (leg) => {
    if (leg === 2) await engineer.call('signOut');
    if (leg === 5) engineer = await signInByApi(server, email);
    await sendWaiting();
  });
  await sendWaiting();

  const stored = await phone.stored();
  expect([...statuses]).toEqual([200, 401]);
  expect(stored.session.state).toBe('uploaded');
  expect(stored.sampleCount).toBeGreaterThan(13_500);
  // Each kill may cost 3 samples, and the reading that found the heat or the end is not kept.
  expect(phone.readings - stored.sampleCount).toBeLessThanOrEqual(8);
  expect(figuresOf(stored).outageCount).toBe(3);
  expect((await phone.feedback.list(owner)).entries).toHaveLength(3);
  expect(await org.manager.allSamples(phone.id)).toEqual(stored.samples);
  const uploaded = await org.manager.call('readSession', { params: { id: phone.id } });
  expect(uploaded.steps).toEqual(stored.steps);
  expect(uploaded.session).toMatchObject({ distanceM: stored.session.distanceM });
});
