import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

interface ReloadButtonProps {
  query: { isFetching: boolean; refetch(): unknown };
}

export function ReloadButton({ query }: ReloadButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isFetching, refetch } = query;
  return (
    <IconButton icon={RefreshCw} label={t('refresh')} disabled={isFetching} onPress={refetch} />
  );
}
