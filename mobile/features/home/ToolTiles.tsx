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
import { sizes } from '@/theme/tokens';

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

/** Room for the icon and the longest word. */
const TILE_WIDTH = 160;
/** Room for the word alone, where two tiles fit in a row only with their icons on top. */
const STACKED_WIDTH = 120;

export function ToolTiles(): ReactElement {
  const { t } = useTranslation('home');
  const { width, fontScale } = useWindowDimensions();
  const twoFit = (tile: number): boolean =>
    2 * (tile * fontScale + sizes.edge) + sizes.gap <= width;
  const stacked = !twoFit(TILE_WIDTH) && twoFit(STACKED_WIDTH);
  const flexBasis = (stacked ? STACKED_WIDTH : TILE_WIDTH) * fontScale;
  const tools = usePreferences().engineeringMode ? [...TOOLS, ENGINEERING] : TOOLS;
  return (
    <>
      <SectionTitle>{t('tools.title')}</SectionTitle>
      <View className="flex-row flex-wrap gap-gap">
        {tools.map(({ name, icon, href }) => (
          <Card
            key={name}
            frameStyle={{ flexGrow: 1, flexShrink: 1, flexBasis }}
            className={`gap-2.5 pr-2.5 ${stacked ? '' : 'flex-row items-center'}`}
            onPress={() => router.navigate(href)}
          >
            <IconTile icon={icon} />
            <Text variant="strong" className="shrink">
              {t(`tools.${name}`)}
            </Text>
          </Card>
        ))}
      </View>
    </>
  );
}
