import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { DriveBanner } from '@/features/drive/DriveBanner';
import { EnterprisePill } from './EnterprisePill';
import { LastResult } from './LastResult';
import { NetworkCard } from './NetworkCard';
import { StartTestButton } from './StartTestButton';
import { ToolTiles } from './ToolTiles';

export function StartScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  return (
    <Screen
      root
      title={t('common:appName')}
      actions={
        <>
          <EnterprisePill />
          <IconButton
            icon={Settings}
            label={t('settings')}
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
      footer={<StartTestButton />}
    >
      <DriveBanner />
      <NetworkCard />
      <LastResult />
      <ToolTiles />
    </Screen>
  );
}
