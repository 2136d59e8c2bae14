import type { Identity } from '@/repositories/identity';
import { keepToken } from '@/services/token';
import { changeIdentity, ownerOf } from '@/stores/identity';

/** Leaves the device as a sign-in does, and returns the owner that records are stamped with. */
export async function signInAs(
  member: Partial<Identity['member']> = {},
  { serverUrl = 'https://org.example', token = 'test-token' } = {},
) {
  const identity: Identity = {
    member: {
      userId: 'engineer',
      orgId: 'org',
      role: 'engineer',
      email: 'engineer@org.example',
      ...member,
    },
    orgName: 'Example Mobile',
    serverUrl,
    expired: false,
  };
  await keepToken(ownerOf(identity), token);
  await changeIdentity(() => identity);
  return ownerOf(identity);
}
