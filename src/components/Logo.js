import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../context/ThemeContext';

const Logo = ({size}) => {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 88 88">
        <Rect width={88} height={88} rx={22} fill={colors.accentFill} />
        <G
          fill="none"
          stroke={colors.onAccentFill}
          strokeWidth={5}
          strokeLinecap="round">
          <Path d="M32 32a17 17 0 0 0 0 24M56 32a17 17 0 0 1 0 24" />
          <Path
            d="M22.5 22.5a30.4 30.4 0 0 0 0 43M65.5 22.5a30.4 30.4 0 0 1 0 43"
            opacity={0.55}
          />
        </G>
        <Circle
          cx={44}
          cy={44}
          r={7}
          fill={colors.transmitFill}
          stroke={colors.onAccentFill}
          strokeWidth={2.5}
        />
      </Svg>
    </View>
  );
};

export default Logo;
