import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  onClose: () => void;
}

const SURFACE = {
  backgroundColor: colors.surface,
  borderTopLeftRadius: radii.card,
  borderTopRightRadius: radii.card,
};

/** A bottom sheet as tall as its content, which scrolls when the screen is shorter. */
export function Sheet({ visible, title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(0, (useWindowDimensions().width - sizes.content) / 2);
  return (
    <Overlay visible={visible} label={title} onClose={onClose}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 bg-scrim"
      />
      {/* By default the sheet calls itself a slider, which hides its content from screen readers. */}
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        handleComponent={Grip}
        backgroundComponent={null}
        topInset={insets.top + sizes.edge}
        style={[SURFACE, { marginHorizontal: sideMargin }]}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-gap px-edge" style={{ paddingBottom: insets.bottom + sizes.edge }}>
            <View className="flex-row items-center gap-2">
              <Text role="heading" aria-level={2} variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

function Grip(): ReactElement {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-9 rounded-full bg-line" />
    </View>
  );
}
