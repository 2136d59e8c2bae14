import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { sizes } from '@/theme/tokens';

const CONTENT = { paddingHorizontal: sizes.edge, paddingBottom: sizes.edge };
/** A row added at the top should be seen, not pushed out of view. */
const SHOW_NEW_ROWS = { disabled: true };

function RowGap(): ReactElement {
  return <View className="h-gap" />;
}

const RowCount = createContext({ current: 0 });

/** FlashList throws when a row that has just been removed reports its size (its issue 2291). */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const rowCount = useContext(RowCount);
  return <View {...props} onLayout={(event) => index < rowCount.current && onLayout?.(event)} />;
}

/** A recycling list of cards, for a `<Screen scroll={false}>`. */
export function List<Item>(props: FlashListProps<Item>): ReactElement {
  const rowCount = useRef(0);
  useLayoutEffect(() => {
    rowCount.current = props.data?.length ?? 0;
  }, [props.data]);
  // It reaches past the screen's margins and pads them back, so card shadows are not clipped.
  return (
    <View className="-mx-edge flex-1">
      <RowCount value={rowCount}>
        <FlashList
          CellRendererComponent={Cell}
          contentContainerStyle={CONTENT}
          ItemSeparatorComponent={RowGap}
          maintainVisibleContentPosition={SHOW_NEW_ROWS}
          keyboardShouldPersistTaps="handled"
          {...props}
        />
      </RowCount>
    </View>
  );
}
