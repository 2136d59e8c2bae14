import {
  writeSessionCsv,
  writeSessionGeoJson,
  type ExportedSession,
} from '@gaugelark/core/export/sessionFiles';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { shareFile } from '@/services/shareFile';

const WRITERS = { csv: writeSessionCsv, geojson: writeSessionGeoJson };
type Extension = keyof typeof WRITERS;

function exportAs(extension: Extension, exported: ExportedSession): Promise<void> {
  const { kind, startedAt } = exported.session;
  return shareFile({
    name: `gaugelark-${kind}-${moment(startedAt).format('YYYY-MM-DD-HHmmss')}`,
    extension,
    write: (append) => WRITERS[extension](exported, append),
  });
}

/** Hands a session's samples and steps to the user as a file. */
export function SessionExport({ records }: { records: ExportedSession }): ReactElement {
  const { t } = useTranslation('review');
  const file = useMutation({ mutationFn: (extension: Extension) => exportAs(extension, records) });
  return (
    <>
      {(['csv', 'geojson'] as const).map((extension) => (
        <Button
          key={extension}
          variant="outline"
          icon={Download}
          label={t(`export.${extension}`)}
          busy={file.isPending && file.variables === extension}
          onPress={() => file.mutate(extension)}
        />
      ))}

      {file.error && (
        <Notice tone="danger" title={t('export.failed')} message={file.error.message} />
      )}
    </>
  );
}
