import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, type Choosing } from './ChoiceField';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceChipProps<Value> extends Choosing<Value | null> {
  /** Replaces the chosen label, or the chip's own while nothing is chosen. */
  text?: string;
}

/** A filter above a list, for a wrapping row. Null is the choice that filters nothing. */
export function ChoiceChip<Value extends string>({
  text,
  ...choosing
}: ChoiceChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { label, value, choices } = choosing;
  const chosen = choices.find((choice) => choice.value === value)?.label ?? t('choose');
  const active = value !== null;
  const shown = text ?? (active ? chosen : label);
  return (
    <>
      <Touchable
        aria-label={t('labelled', { label, value: active ? shown : chosen })}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        frameStyle={{ maxWidth: '100%' }}
        className={`flex-row items-center gap-1 rounded-full border pl-3 pr-2 ${active ? 'border-wine bg-wineTint' : 'border-outline bg-surface'}`}
      >
        <Text variant="label" color={active ? 'wine' : 'ink'} numberOfLines={1} className="shrink">
          {shown}
        </Text>
        <Icon icon={ChevronDown} color={active ? 'wine' : 'inkSoft'} size="small" />
      </Touchable>
      <ChoiceSheet {...choosing} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
