import { middleFraction } from '@gaugelark/core/geo/floorPlan';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { PlanContent } from './content';
import type { ViewportControl } from './useViewport';

/** In screen points, so that zooming in makes the steps finer. */
const STEP = 16;

/** The cross stays in the middle, so the plan moves the other way. */
const MOVES = [
  ['left', ArrowLeft, { x: STEP, y: 0 }],
  ['up', ArrowUp, { x: 0, y: STEP }],
  ['down', ArrowDown, { x: 0, y: -STEP }],
  ['right', ArrowRight, { x: -STEP, y: 0 }],
] as const;

interface PlanAimProps {
  plan: PlanContent;
  control: ViewportControl;
}

/** Places a point with buttons alone, for a keyboard, a switch or a screen reader. */
export function PlanAim({ plan, control }: PlanAimProps): ReactElement {
  const { t } = useTranslation('map');
  const aim = middleFraction(control.view, plan.image);
  return (
    <View className="gap-1 px-3 pb-2">
      <Text tabular aria-live="polite" variant="caption" color="inkSoft">
        {t('aim.place', { across: Math.round(aim.x * 100), down: Math.round(aim.y * 100) })}
      </Text>
      <View className="flex-row justify-between">
        {MOVES.map(([name, icon, by]) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`aim.${name}`)}
            onPress={() => control.pan(by)}
          />
        ))}
        <IconButton
          icon={MapPin}
          color="wine"
          label={t('aim.pick')}
          onPress={() => plan.onPick?.(aim)}
        />
      </View>
    </View>
  );
}
