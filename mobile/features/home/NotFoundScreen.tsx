import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('notFound.title')}
      footer={<Button pill label={t('notFound.home')} onPress={() => router.dismissTo('/')} />}
    >
      <EmptyView icon={Compass} title={t('notFound.heading')} message={t('notFound.message')} />
    </Screen>
  );
}
