import { isOldReading, type RfReading } from '@gaugelark/core/rf/reading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/features/units/useFormat';

export function OldReadingNotice({ reading }: { reading: RfReading }): ReactElement | null {
  const { t } = useTranslation('rf');
  const { duration } = useFormat();
  if (!isOldReading(reading)) return null;
  const message = t('old.message', { age: duration(reading.ageMs) });
  return <Notice tone="caution" title={t('old.title')} message={message} />;
}
