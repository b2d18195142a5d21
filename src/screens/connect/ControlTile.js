import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing} from '../../theme/spacing';
import {FIXED_SIZE_FONT_SCALE} from '../../theme/typography';

/** `activeTone` colors a tile that is switched on; `children` replace its caption. */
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
      aria-label={label}
      style={[
        styles.tile,
        {
          backgroundColor: colors.surface,
          borderColor: colors[activeTone ?? 'border'],
        },
      ]}
      {...touchableProps}>
      <Icon name={icon} size={24} tone={tone} />
      {children ?? (
        <AppText
          variant="captionStrong"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}>
          {label}
        </AppText>
      )}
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
