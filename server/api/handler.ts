import type { CallInput, CallReply, EndpointName } from '@gaugelark/core/api/calls';
import type { ENDPOINTS } from '@gaugelark/core/api/endpoints';
import type { Database } from '../database/tables';
import type { Courier } from '../signIn/courier';
import type { Caller } from '../signIn/tokens';

export interface Services {
  db: Database;
  /** Null when the operator has set up no way to send codes. */
  courier: Courier | null;
  memberMegabytes: number;
}

type Sender<Name extends EndpointName> = (typeof ENDPOINTS)[Name]['access'] extends 'anyone'
  ? { clientAddress: string }
  : { caller: Caller };

/** Answers an endpoint. Its caller has the right role, and its input is checked. */
export type Handler<Name extends EndpointName> = (
  call: Services & Sender<Name> & CallInput<Name>,
) => Promise<CallReply<Name>>;
