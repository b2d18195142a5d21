import {ScrollView, StyleSheet} from 'react-native';
import {useIsLandscapePhone} from '../../hooks/useIsLandscapePhone';
import {readableColumn, spacing} from '../../theme/spacing';
import Column from '../Column';

/** Keeps `controls` above a list or, on a phone in landscape, beside it. */
const ListLayout = ({controls, children}) => {
  const isSideBySide = useIsLandscapePhone();
  return (
    <Column isFlexible style={isSideBySide && styles.sideBySide}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={[
          styles.controls,
          isSideBySide ? styles.sideControls : styles.topControls,
        ]}
        contentContainerStyle={styles.controlsContent}>
        {controls}
      </ScrollView>
      <Column isFlexible style={isSideBySide && styles.sideList}>
        {children}
      </Column>
    </Column>
  );
};

const styles = StyleSheet.create({
  controls: {flexGrow: 0, flexShrink: 0},
  controlsContent: {
    ...readableColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // With large text the controls scroll, and leave room for the list.
  topControls: {maxHeight: '75%'},
  sideBySide: {flexDirection: 'row'},
  sideControls: {width: '48%'},
  // Shares its left padding with the controls.
  sideList: {marginLeft: -spacing.lg, paddingTop: spacing.md},
});

export default ListLayout;
