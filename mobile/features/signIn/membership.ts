import type { Owner } from '@gaugelark/core/storage/layout';
import { createContext, useContext } from 'react';
import type { Identity } from '@/repositories/identity';

export interface Membership extends Identity {
  owner: Owner;
}

export const MembershipContext = createContext<Membership | null>(null);

/** The signed-in member, for screens of the `(enterprise)` group, which never open without one. */
export function useMembership(): Membership {
  const membership = useContext(MembershipContext);
  if (membership === null) throw new Error('This screen belongs in the (enterprise) route group');
  return membership;
}
