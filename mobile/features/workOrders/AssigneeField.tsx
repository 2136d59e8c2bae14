import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, type Choice } from '@/components/ui/ChoiceField';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMembers } from '@/features/members/queries';

interface AssigneeFieldProps {
  label: string;
  value: string | null;
  onChange: (assigneeId: string | null) => void;
}

export function AssigneeField(field: AssigneeFieldProps): ReactElement {
  const { t } = useTranslation(['workOrders', 'members', 'common']);
  const { data: members, error, refetch } = useMembers();
  if (!members) {
    if (!error) return <Skeleton count={1} height={72} />;
    return (
      <Notice
        tone="caution"
        title={t('membersFailed')}
        message={error.message}
        action={{ label: t('common:retry'), onPress: () => void refetch() }}
      />
    );
  }
  const choices: Choice<string | null>[] = members.map(({ userId, email, role }) => ({
    value: userId,
    label: email,
    hint: t(`members:roles.${role}`),
  }));
  return <ChoiceField {...field} choices={[...choices, { value: null, label: t('unassigned') }]} />;
}
