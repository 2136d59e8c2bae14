import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Building from 'lucide-react-native/icons/building';
import Car from 'lucide-react-native/icons/car';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Terminal from 'lucide-react-native/icons/terminal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type home from '@/locales/en/home';
import { usePreferences } from '@/stores/preferences';

interface Tool {
  name: Exclude<keyof typeof home.tools, 'title'>;
  icon: LucideIcon;
  href: string;
}

const TOOLS: Tool[] = [
  { name: 'history', icon: Clock, href: '/history' },
  { name: 'networkTest', icon: Car, href: '/drive?start=1' },
  { name: 'ipTools', icon: Terminal, href: '/ip-tools' },
  { name: 'rf', icon: RadioTower, href: '/rf' },
  { name: 'device', icon: Smartphone, href: '/device' },
  { name: 'report', icon: Flag, href: '/report' },
  { name: 'inBuilding', icon: Building, href: '/in-building' },
];

const ENGINEERING: Tool = { name: 'engineering', icon: Activity, href: '/engineering' };

/** Room for the icon and the longest word. With less, tiles take a row each. */
const TILE_WIDTH = 160;

export function ToolTiles(): ReactElement {
  const { t } = useTranslation('home');
  const { fontScale } = useWindowDimensions();
  const tools = usePreferences().engineeringMode ? [...TOOLS, ENGINEERING] : TOOLS;
  return (
    <>
      <SectionTitle>{t('tools.title')}</SectionTitle>
      <View className="flex-row flex-wrap gap-gap">
        {tools.map(({ name, icon, href }) => (
          <Card
            key={name}
            frameStyle={{ flexGrow: 1, flexShrink: 1, flexBasis: TILE_WIDTH * fontScale }}
            className="flex-row items-center gap-2.5 pr-2.5"
            onPress={() => router.navigate(href)}
          >
            <IconTile icon={icon} />
            <Text variant="strong" className="flex-1">
              {t(`tools.${name}`)}
            </Text>
          </Card>
        ))}
      </View>
    </>
  );
}
