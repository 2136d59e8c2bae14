import { sampleAt } from '@gaugelark/core/sessions/testing/sampleRecords';
import { recoverSessions } from './recovery';
import { beginSession, readSession, sessionStore } from './sessions';
import { startSignalRecording } from './signalRecordings';

it('ends a signal recording that a kill cut off, at its last sample', async () => {
  await beginSession({ id: 'cut', kind: 'engineering', workOrderId: null });
  await beginSession({ id: 'floor', kind: 'inbuilding', workOrderId: null });
  await sessionStore.samples.append('cut', [sampleAt(0), sampleAt(2)]);
  await recoverSessions();
  const ended = { state: 'stopped', endedAt: sampleAt(2).ts };
  expect((await readSession('cut'))?.session).toMatchObject(ended);
  expect((await readSession('floor'))?.session.state).toBe('running');
});

it('leaves alone one that is recording', async () => {
  let id = '';
  const recording = await startSignalRecording(({ sessionId }) => (id = sessionId));
  await recoverSessions();
  const stored = await readSession(id);
  await recording?.close();
  expect(stored?.session.state).toBe('running');
});
