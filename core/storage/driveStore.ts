import type { DriveStore } from '../drive/backlog';
import { Collection } from './collection';
import { FEEDBACK_KIND } from './feedbackKind';
import type { KeyValueStore } from './keyValueStore';
import type { Owner } from './layout';
import { RESULT_KIND } from './resultKind';
import { SessionStore } from './sessionStore';

/** Files all that a drive gathers under the owner it began with, whoever is signed in later. */
export function openDriveStore(
  store: KeyValueStore,
  sessionId: string,
  owner: Owner | null,
): DriveStore {
  const sessions = new SessionStore(store);
  const results = new Collection(store, RESULT_KIND);
  const feedback = new Collection(store, FEEDBACK_KIND);
  return {
    appendSamples: (samples) => sessions.samples.append(sessionId, samples),
    appendSteps: (steps) => sessions.steps.append(sessionId, steps),
    saveResult: (result) => results.save(result, owner),
    saveFeedback: (event) => feedback.save(event, owner),
    saveSession: (session) => sessions.save(session, owner),
  };
}
