import type { ComponentProps, ReactElement } from 'react';
import { ExpiredNotice } from '@/components/ui/CallNotice';
import { QueryView } from '@/components/ui/QueryView';
import { useMembership } from './membership';

/** A `QueryView` of what only the server holds, which an expired sign-in cannot read. */
export function ServerView<Data>(props: ComponentProps<typeof QueryView<Data>>): ReactElement {
  return useMembership().expired ? <ExpiredNotice /> : <QueryView {...props} />;
}
