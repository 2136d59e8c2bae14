import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sizes } from '@/theme/tokens';

const CONTENT = { paddingHorizontal: sizes.edge, paddingBottom: sizes.edge };
/** A row added at the top should be seen, not pushed out of view. */
const SHOW_NEW_ROWS = { disabled: true };

function RowGap(): ReactElement {
  return <View className="h-gap" />;
}

/** A recycling list of cards, for a `<Screen scroll={false}>`. */
export function List<Item>(props: FlashListProps<Item>): ReactElement {
  // It reaches past the screen's margins and pads them back, so card shadows are not clipped.
  return (
    <View className="-mx-edge flex-1">
      <FlashList
        contentContainerStyle={CONTENT}
        ItemSeparatorComponent={RowGap}
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </View>
  );
}
