import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const LINKS = [
  { name: 'members', icon: Users },
  { name: 'sessions', icon: Route },
  { name: 'feedback', icon: Flag },
] as const;

export function ManagerLinks(): ReactElement {
  const { t } = useTranslation('campaigns');
  return (
    <Card flush className="py-1">
      {LINKS.map(({ name, icon }) => (
        <Touchable
          key={name}
          aria-label={t(`links.${name}`)}
          onPress={() => router.navigate(`/${name}`)}
          className="flex-row items-center gap-3 px-4 py-3"
        >
          <Icon icon={icon} color="wine" />
          <Text variant="strong" className="flex-1">
            {t(`links.${name}`)}
          </Text>
          <Icon icon={ChevronRight} color="inkSoft" />
        </Touchable>
      ))}
    </Card>
  );
}
