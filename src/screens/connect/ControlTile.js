import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing} from '../../theme/spacing';
import {FIXED_SIZE_FONT_SCALE} from '../../theme/typography';

/** `activeTone` colors a tile that is switched on; `children` follow its caption. */
const ControlTile = ({
  icon,
  label,
  activeTone,
  children,
  ...touchableProps
}) => {
  const {colors} = useTheme();
  const tone = activeTone ?? 'text';

  return (
    <Touchable
      style={[
        styles.tile,
        {
          backgroundColor: colors.surface,
          borderColor: colors[activeTone ?? 'border'],
        },
      ]}
      {...touchableProps}>
      <Icon name={icon} size={24} tone={tone} />

      <AppText
        variant="captionStrong"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}>
        {label}
        {children}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
});

export default ControlTile;
