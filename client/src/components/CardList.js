import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { useCatalogRefresh } from '../hooks/useCatalogRefresh';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { SPACING } from '../styles/tokens';

// A changed filter starts a new list, so the rows on screen must not be held in position.
const NO_POSITION_ANCHOR = { disabled: true };

function Separator() {
  return <View style={styles.separator} />;
}

/**
 * A list that mounts only its visible cards, with pull to refresh. `isInTab` clears the tab bar.
 * It returns to its top whenever `scrollResetKey` changes.
 */
export function CardList({ header, emptyView, isInTab = false, scrollResetKey, ...listProps }) {
  const { aboveHomeBar, aboveTabBar } = useBottomInsets();
  const paddingBottom = isInTab ? aboveTabBar : aboveHomeBar + SPACING.md;
  const isShortScreen = useIsShortScreen();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <View style={!header && !isShortScreen && styles.loneMessage}>{emptyView}</View>
      }
      ItemSeparatorComponent={Separator}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...useCatalogRefresh()}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  loneMessage: { paddingTop: 96 },
  separator: { height: SPACING.md - 2 },
});
