import {useCallback, useEffect, useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import {readableColumn, spacing} from '../../theme/spacing';
import ListItem from './ListItem';

const getItemId = item => item.id;
const isNeverHeader = () => false;
// New rows arrive at the top, and must show there rather than above the viewport.
const CONTENT_POSITION = {disabled: true};

/**
 * A virtualized list whose rows form cards. An item for which `isHeader` holds
 * is drawn by `renderHeader` and starts a new card. The list returns to its top
 * when `scrollResetKey` changes.
 */
const CardList = ({
  items,
  renderRow,
  isHeader = isNeverHeader,
  renderHeader,
  getKey = getItemId,
  bottomPadding = spacing.lg,
  scrollResetKey,
  ...listProps
}) => {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [scrollResetKey]);
  const renderItem = useCallback(
    ({item, index}) => {
      if (isHeader(item)) {
        return (
          <View style={[styles.header, index > 0 && styles.laterHeader]}>
            {renderHeader(item)}
          </View>
        );
      }
      const isCardEdge = neighbor =>
        neighbor === undefined || isHeader(neighbor);
      return (
        <ListItem
          isFirst={isCardEdge(items[index - 1])}
          isLast={isCardEdge(items[index + 1])}>
          {renderRow(item)}
        </ListItem>
      );
    },
    [items, isHeader, renderHeader, renderRow],
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getKey}
        getItemType={item => (isHeader(item) ? 'header' : 'row')}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: bottomPadding,
        }}
        {...listProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {...readableColumn, flex: 1},
  header: {paddingBottom: spacing.sm},
  laterHeader: {paddingTop: spacing.md},
});

export default CardList;
