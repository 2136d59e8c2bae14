import Head from 'expo-router/head';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/theme/tokens';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** The main action, usually `<Button pill />`. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the content scrolls or pans by itself, as a `List` or a map does. */
  scroll?: boolean;
}

const COLUMN = 'w-full max-w-content self-center px-edge';
const ENTRANCE = FadeIn.duration(200);

/** The frame of every screen. Its children stack in one column, a gap apart. */
export function Screen({ footer, scroll = true, children, ...header }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.ground,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {Platform.OS === 'web' && (
        <Head>
          <title>{header.root ? header.title : t('pageTitle', { title: header.title })}</title>
        </Head>
      )}
      <ScreenHeader {...header} />
      <KeyboardAvoidingView role="main" behavior="padding" style={{ flex: 1 }}>
        <Animated.View entering={ENTRANCE} style={{ flex: 1 }}>
          {scroll ? (
            // Focusable, so that a keyboard can scroll a screen that holds no control.
            <ScrollView
              tabIndex={Platform.OS === 'web' ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ flexGrow: 1 }}
            >
              <View className={`${COLUMN} grow gap-gap py-4`}>{children}</View>
            </ScrollView>
          ) : (
            <View className={`${COLUMN} flex-1 gap-gap pt-4`}>{children}</View>
          )}
        </Animated.View>
        {footer ? <View className={`${COLUMN} gap-2 pb-4 pt-2`}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
