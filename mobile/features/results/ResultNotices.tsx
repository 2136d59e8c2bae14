import type { Measurement } from '@gaugelark/core/records/testResult';
import type { Direction } from '@gaugelark/core/speedtest/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

const LIMITS = ['device', 'dataLimit', 'distance'] as const;

interface Caveat {
  limit: (typeof LIMITS)[number];
  affects: Direction | 'both';
}

export function caveatsOf({ download, upload }: Measurement): Caveat[] {
  return LIMITS.flatMap((limit): Caveat[] => {
    const [down, up] = [download.limitedBy === limit, upload.limitedBy === limit];
    if (down && up) return [{ limit, affects: 'both' }];
    return down || up ? [{ limit, affects: down ? 'download' : 'upload' }] : [];
  });
}

export function SameDeviceNotice(): ReactElement {
  const { t } = useTranslation('result');
  return <Notice message={t('sameDevice')} />;
}

/** Whatever keeps a result's figures from being the network's own. */
export function ResultNotices({ result }: { result: Measurement }): ReactElement {
  const { t } = useTranslation('result');
  return (
    <>
      {result.sameDevice && <SameDeviceNotice />}
      {caveatsOf(result).map(({ limit, affects }) => (
        <Notice
          key={limit}
          tone="caution"
          title={t(`limited.${limit}.title`)}
          message={t(`limited.${limit}.${affects}`)}
        />
      ))}
    </>
  );
}
