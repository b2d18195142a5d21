import {Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {useStyles} from '../hooks/useStyles';
import {getFaintTint} from '../theme/colors';
import {radii, spacing} from '../theme/spacing';
import {FIXED_SIZE_FONT_SCALE} from '../theme/typography';

const BAR_PADDING = 6;
// VoiceOver announces tabs only inside a 'tabbar', which has no ARIA equivalent.
const BAR_ROLE_PROPS = Platform.select({
  ios: {accessibilityRole: 'tabbar'},
  default: {role: 'tablist'},
});

const TabBar = ({tabs, activeName, isRail, onSelect}) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View
      {...BAR_ROLE_PROPS}
      collapsable={false}
      style={
        isRail
          ? styles.rail
          : [styles.bar, {paddingBottom: BAR_PADDING + insets.bottom}]
      }>
      {tabs.map(({name, icon}) => {
        const isActive = name === activeName;
        const tone = isActive ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isActive}
            onPress={() => onSelect(name)}
            style={[
              styles.tab,
              isRail ? styles.railTab : styles.barTab,
              isActive && styles.activeTab,
            ]}>
            <Icon name={icon} size={24} tone={tone} />
            <AppText
              variant="caption"
              tone={tone}
              maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingTop: BAR_PADDING,
      paddingHorizontal: spacing.sm,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    rail: {
      gap: spacing.xs,
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.sm,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.transparent,
    },
    barTab: {flex: 1, minHeight: 54},
    railTab: {width: 80, height: 68, flexShrink: 1},
    activeTab: {
      borderColor: colors.accent,
      backgroundColor: getFaintTint(colors.accent),
    },
  });

export default TabBar;
