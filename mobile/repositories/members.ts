import type { Member, MemberDraft } from '@gaugelark/core/records/member';
import type { Owner } from '@gaugelark/core/storage/layout';
import { callApi } from './api';

export function listMembers(owner: Owner): Promise<Member[]> {
  return callApi('listMembers', {}, { owner });
}

export function addMember(owner: Owner, body: MemberDraft): Promise<Member> {
  return callApi('addMember', { body }, { owner });
}

export async function removeMember(owner: Owner, id: string): Promise<void> {
  await callApi('removeMember', { params: { id } }, { owner });
}
