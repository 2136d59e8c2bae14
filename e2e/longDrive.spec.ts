import { checkedReply } from '@gaugelark/core/api/calls';
import { systemClock } from '@gaugelark/core/clock';
import { driveFourHours, SimulatedPhone } from '@gaugelark/core/drive/testing/simulatedPhone';
import { writeSessionCsv, writeSessionGeoJson } from '@gaugelark/core/export/sessionFiles';
import { figuresOf } from '@gaugelark/core/sessions/sessionFigures';
import { BatchSender } from '@gaugelark/core/sync/batchSender';
import type { SyncLink } from '@gaugelark/core/sync/link';
import { Outbox } from '@gaugelark/core/sync/outbox';
import { runRound } from '@gaugelark/core/sync/round';
import { LinkError, troubleOf } from '@gaugelark/core/sync/testing/syncingPhone';
import { expect, test } from './support/fixtures';
import { createOrganisation, signInByApi } from './support/organisation';

function textOf(write: (append: (text: string) => void) => void) {
  const parts: string[] = [];
  write((text) => void parts.push(text));
  return parts.join('');
}

test('four rough hours end with the same samples on the device, the server and the export', async ({
  server,
}) => {
  const org = await createOrganisation(server);
  const { email, userId } = await org.addMember();
  const owner = { memberId: userId, serverUrl: server.url };
  const phone = new SimulatedPhone({ owner });
  let engineer = await signInByApi(server, email);
  const statuses = new Set<number>();

  const link: SyncLink = {
    troubleOf,
    async call(name, input) {
      const { status, json } = await engineer.attempt(name, input);
      statuses.add(status);
      if (status !== 200) throw new LinkError('cut');
      return checkedReply(name, json);
    },
  };
  const rig = {
    owner,
    link,
    outbox: new Outbox(phone.values),
    sender: new BatchSender(link, systemClock),
    readPlan: async () => null,
  };
  async function sendWaiting() {
    const signal = new AbortController().signal;
    await runRound({ ...rig, signal }).catch((error) => expect(error).toBeInstanceOf(LinkError));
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
  const samples = await org.manager.allSamples(phone.id);
  expect(samples).toEqual(stored.samples);
  const uploaded = await org.manager.call('readSession', { params: { id: phone.id } });
  expect(uploaded.steps).toEqual(stored.steps);
  expect(uploaded.session).toMatchObject({ distanceM: stored.session.distanceM });
  expect(uploaded.events).toHaveLength(3);

  const reviewed = { ...uploaded, samples };
  const rows = textOf((append) => writeSessionCsv(reviewed, append)).split('\n');
  expect(rows.filter((row) => row.includes(`${phone.id}-r`))).toHaveLength(stored.sampleCount);
  const { features } = JSON.parse(textOf((append) => writeSessionGeoJson(reviewed, append)));
  expect(features).toHaveLength(stored.sampleCount + stored.stepCount);
});
