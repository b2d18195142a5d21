import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import {sizes, spacing} from '../../theme/spacing';

const SLIDE_ANIMATION = {duration: 150};

/** Returns the index at which a row shows while another is dragged past it. */
function getDisplacedIndex(index, {fromIndex, toIndex}) {
  'worklet';
  if (index > fromIndex && index <= toIndex) {
    return index - 1;
  }
  return index < fromIndex && index >= toIndex ? index + 1 : index;
}

/** `drag` is a shared value for all rows: null, or `{id, fromIndex, toIndex, offset}`. */
const DraggableRow = ({
  id,
  index,
  rowCount,
  rowPitch,
  drag,
  onMove,
  children,
}) => {
  const panGesture = usePanGesture({
    testID: `dragHandle-${index}`,
    minDistance: 2,
    onUpdate: ({translationY}) => {
      'worklet';
      const offset = clamp(
        index * rowPitch + translationY,
        0,
        (rowCount - 1) * rowPitch,
      );
      drag.set({
        id,
        fromIndex: index,
        toIndex: Math.round(offset / rowPitch),
        offset,
      });
    },
    onFinalize: () => {
      'worklet';
      const toIndex = drag.get()?.toIndex ?? index;
      if (toIndex === index) {
        drag.set(null);
      } else {
        scheduleOnRN(onMove, toIndex);
      }
    },
  });

  // A dropped row stays where it was dropped until the list has its new order.
  useEffect(() => drag.set(null), [drag, index]);

  const positionStyle = useAnimatedStyle(() => {
    const activeDrag = drag.get();
    if (activeDrag?.id === id) {
      return {zIndex: 1, transform: [{translateY: activeDrag.offset}]};
    }
    const shownIndex = activeDrag
      ? getDisplacedIndex(index, activeDrag)
      : index;
    return {
      zIndex: 0,
      transform: [
        {translateY: withTiming(shownIndex * rowPitch, SLIDE_ANIMATION)},
      ],
    };
  });

  return (
    <Animated.View
      style={[styles.row, {height: rowPitch - spacing.sm}, positionStyle]}>
      <Card style={styles.card}>
        <GestureDetector gesture={panGesture}>
          <View
            aria-hidden
            collapsable={false}
            testID="dragHandle"
            style={styles.handle}>
            <Icon name="drag" size={24} />
          </View>
        </GestureDetector>
        {children}
      </Card>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  row: {position: 'absolute', left: 0, right: 0},
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.xs,
  },
  handle: {
    width: sizes.touchTarget,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default DraggableRow;
