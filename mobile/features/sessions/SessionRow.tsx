import type { Session } from '@gaugelark/core/records/session';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/features/units/useFormat';
import { SessionStatePill } from './SessionStatePill';

interface SessionRowProps {
  session: Session;
  facts: string;
  href: Href;
  /** Replaces the pill of the session's state. */
  pill?: ReactElement;
  testID: string;
}

export function SessionRow({ session, facts, href, pill, testID }: SessionRowProps): ReactElement {
  const format = useFormat();
  return (
    <Card
      testID={testID}
      className="flex-row flex-wrap items-center justify-between gap-2"
      onPress={() => router.navigate(href)}
    >
      <View className="shrink">
        <Text variant="strong">{format.time(session.startedAt)}</Text>
        <Text tabular variant="caption" color="inkSoft" numberOfLines={2}>
          {facts}
        </Text>
      </View>
      {pill ?? <SessionStatePill state={session.state} />}
    </Card>
  );
}
