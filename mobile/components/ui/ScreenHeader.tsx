import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack } from './goBack';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** The first screen of the stack: a larger title and no way back. */
  root?: boolean;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  root,
  onBack = goBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="banner" className={root ? undefined : 'border-b border-line'}>
      <View
        className={`w-full max-w-content flex-row items-center gap-2 self-center px-edge pt-3 ${root ? '' : 'pb-3'}`}
      >
        {!root && <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />}
        <View className={`flex-1 ${root ? '' : 'pl-1'}`}>
          <Text
            role="heading"
            variant={root ? 'title' : 'heading'}
            numberOfLines={2}
            maxFontSizeMultiplier={root ? 1.1 : 1.5}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="inkSoft" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}
