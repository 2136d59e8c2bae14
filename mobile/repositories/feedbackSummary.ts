import type { FeedbackSummary } from '@gaugelark/core/api/review';
import type { Owner } from '@gaugelark/core/storage/layout';
import { callApi } from './api';

export function fetchFeedbackSummary(owner: Owner, signal: AbortSignal): Promise<FeedbackSummary> {
  return callApi('feedbackSummary', {}, { owner, signal });
}
