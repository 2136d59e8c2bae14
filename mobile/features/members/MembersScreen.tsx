import type { Member } from '@gaugelark/core/records/member';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionDialog } from '@/components/ui/ActionDialog';
import { ExpiredNotice } from '@/components/ui/CallNotice';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useMembership } from '@/features/signIn/membership';
import { removeMember } from '@/repositories/members';
import { AddMemberCard } from './AddMemberCard';
import { useMemberChange, useMembers } from './queries';

export function MembersScreen(): ReactElement {
  const { t } = useTranslation('members');
  const { member: self, orgName, expired } = useMembership();
  const members = useMembers();
  const removal = useMemberChange(removeMember);
  const [leaving, setLeaving] = useState<Member | null>(null);
  const close = (): void => setLeaving(null);
  return (
    <Screen scroll={false} title={t('title')} subtitle={orgName}>
      <List
        data={members.data ?? []}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => (
          <MemberCard member={item} isSelf={item.userId === self.userId} onRemove={setLeaving} />
        )}
        ListHeaderComponent={
          <View className="gap-gap pb-gap">
            {self.role === 'manager' && <AddMemberCard />}
            {expired ? (
              <ExpiredNotice />
            ) : (
              <QueryView query={members}>
                {({ length }) => <SectionTitle>{t('count', { count: length })}</SectionTitle>}
              </QueryView>
            )}
          </View>
        }
      />
      {leaving && (
        <ActionDialog
          visible
          destructive
          action={removal}
          title={t('remove.title')}
          message={t(leaving.userId === self.userId ? 'remove.self' : 'remove.message', leaving)}
          confirmLabel={t('remove.confirm')}
          onConfirm={() => removal.mutate(leaving.userId, { onSuccess: close })}
          onCancel={close}
        />
      )}
    </Screen>
  );
}

interface MemberCardProps {
  member: Member;
  isSelf: boolean;
  onRemove: (member: Member) => void;
}

function MemberCard({ member, isSelf, onRemove }: MemberCardProps): ReactElement {
  const { t } = useTranslation('members');
  const role = t(`roles.${member.role}`);
  return (
    <Card className="flex-row items-center gap-3" testID="member-row">
      <View accessible className="flex-1 gap-0.5">
        <Text variant="strong">{member.email}</Text>
        <Text variant="caption" color="inkSoft">
          {isSelf ? t('you', { role }) : role}
        </Text>
      </View>
      <IconButton
        icon={UserMinus}
        color="danger"
        label={t('remove.action', member)}
        onPress={() => onRemove(member)}
      />
    </Card>
  );
}
