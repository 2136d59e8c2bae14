import type { CallReply } from '@gaugelark/core/api/calls';
import type { SessionDetail } from '@gaugelark/core/api/review';
import type { RfSample } from '@gaugelark/core/records/rfSample';
import { callApi, type CallOptions } from './api';

export type SessionPage = CallReply<'listSessions'>;

export interface ReviewedSession extends SessionDetail {
  samples: RfSample[];
  planUri: string | null;
}

export interface SampleProgress {
  loaded: number;
  total: number;
}

/** Newest first: the organisation's for a manager, and their own for an engineer. */
export function listUploadedSessions(
  query: { workOrderId?: string; after?: string },
  options: CallOptions,
): Promise<SessionPage> {
  return callApi('listSessions', { query }, options);
}

async function readPlanUri(id: string, options: CallOptions): Promise<string> {
  const { jpegBase64 } = await callApi('readFloorPlan', { params: { id } }, options);
  return `data:image/jpeg;base64,${jpegBase64}`;
}

/** All that the server holds of a session. It rejects rather than give a part of the track. */
export async function readUploadedSession(
  id: string,
  options: CallOptions,
  onProgress: (progress: SampleProgress) => void,
): Promise<ReviewedSession> {
  const params = { id };
  const detail = await callApi('readSession', { params }, options);
  const samples: RfSample[] = [];
  let after: string | undefined;
  do {
    onProgress({ loaded: samples.length, total: detail.sampleCount });
    const page = await callApi('listSamples', { params, query: { after } }, options);
    samples.push(...page.items);
    after = page.next ?? undefined;
  } while (after !== undefined);
  const planUri = detail.hasFloorPlan ? await readPlanUri(id, options) : null;
  return { ...detail, samples, planUri };
}
