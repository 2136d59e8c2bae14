import { memberDraftSchema, ROLES } from '@gaugelark/core/records/member';
import { zodResolver } from '@hookform/resolvers/zod';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { CallNotice } from '@/components/ui/CallNotice';
import { Card } from '@/components/ui/Card';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { LITERAL, SchemaField } from '@/components/ui/SchemaField';
import { Tabs } from '@/components/ui/Tabs';
import { addMember } from '@/repositories/members';
import { showToast } from '@/services/toast';
import { useMemberChange } from './queries';

export function AddMemberCard(): ReactElement {
  const { t } = useTranslation('members');
  const addition = useMemberChange(addMember);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(memberDraftSchema),
    defaultValues: { email: '', role: 'engineer' as const },
  });
  const role = useController({ control, name: 'role' }).field;
  const typed = useWatch({ control, name: 'email' });
  const submit = handleSubmit((draft) => {
    if (addition.isPending) return;
    addition.mutate(draft, {
      onSuccess: () => {
        reset();
        showToast(t('add.done', draft));
      },
    });
  });
  return (
    <Card className="gap-3">
      <SchemaField
        {...LITERAL}
        control={control}
        name="email"
        label={t('add.email')}
        hint={t('add.hint')}
        inputMode="email"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <Tabs
        label={t('add.role')}
        value={role.value}
        choices={ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
        onChange={role.onChange}
      />
      <CallNotice error={addition.error} />
      <Button icon={UserPlus} label={t('add.action')} busy={addition.isPending} onPress={submit} />
      <DiscardGuard unsaved={typed.trim() !== ''} />
    </Card>
  );
}
