import { router, type Href } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyView } from './EmptyView';

interface MissingItemProps {
  title: string;
  message: string;
  /** Where to look instead. Home by default. */
  way?: { label: string; href: Href };
}

/** Stands in for whatever an old or mistyped link was meant to open. */
export function MissingItem({ title, message, way }: MissingItemProps): ReactElement {
  const { t } = useTranslation();
  const { label, href } = way ?? { label: t('notFound.home'), href: '/' };
  return (
    <EmptyView icon={SearchX} title={title} message={message}>
      <Button label={label} onPress={() => router.dismissTo(href)} />
    </EmptyView>
  );
}
