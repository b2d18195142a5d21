import {useEffect} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWideLayout} from '../hooks/useIsWideLayout';
import {useStyles} from '../hooks/useStyles';
import {radii, spacing} from '../theme/spacing';
import AppText from './AppText';
import Footer from './Footer';
import IconButton from './IconButton';
import Row from './Row';

const ENTRANCE_OFFSET = 48;
const ENTRANCE_ANIMATION = {duration: 160};

/** A modal sheet, open for as long as it is mounted. `footer` stays below its scrolling content. */
const Sheet = ({title, footer, onClose, children}) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const offset = useSharedValue(ENTRANCE_OFFSET);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  useEffect(() => offset.set(withTiming(0, ENTRANCE_ANIMATION)), [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}

      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          isWideLayout && styles.centered,
          {paddingTop: insets.top + spacing.xl},
        ]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            entranceStyle,
            isWideLayout ? styles.dialog : {paddingBottom: insets.bottom},
          ]}>
          <Row style={styles.header}>
            <AppText
              role="heading"
              aria-level={2}
              variant="subtitle"
              style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label="Close"
              tone="textSecondary"
              onPress={onClose}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <Footer>{footer}</Footer>}
        </Animated.View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      backgroundColor: colors.scrim,
    },
    centered: {justifyContent: 'center'},
    sheet: {
      // The backdrop follows the sheet so that focus enters the sheet first.
      zIndex: 1,
      flexShrink: 1,
      width: '100%',
      maxWidth: 520,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    dialog: {
      marginBottom: spacing.xl,
      borderRadius: radii.sheet,
      borderBottomWidth: 1,
    },
    header: {
      paddingTop: spacing.md,
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
    },
    title: {flex: 1},
    content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm},
  });

export default Sheet;
