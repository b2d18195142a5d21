import {useEffect, useId, useState} from 'react';
import {View} from 'react-native';
import {useIsFocused} from '@react-navigation/native';
import Animated, {
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useObservable} from '../../hooks/useObservable';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const BAR_COUNT = 46;
const BAR_WIDTH = 4;
const BAR_INTERVAL_MS = 60;
const SILENT_LEVELS = new Array(BAR_COUNT).fill(0);

/**
 * Draws the recent history of the observable `level` (0 to 1) while `isActive`.
 * Levels go to a shared value, so the meter causes no React render.
 */
const LevelMeter = ({level, isActive, tone, height}) => {
  const {colors} = useTheme();
  const gradientId = useId();
  const isAppVisible = useObservable(useServices().appState) === 'active';
  const isRunning = useIsFocused() && isAppVisible && isActive;
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);
  const levels = useSharedValue(SILENT_LEVELS);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    let history = SILENT_LEVELS;
    const timer = setInterval(() => {
      // With reduced motion, the bars rise together instead of scrolling.
      history = isMotionReduced
        ? history.map(level.getValue)
        : [...history.slice(1), level.getValue()];
      levels.set(history);
    }, BAR_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      levels.set(SILENT_LEVELS);
    };
  }, [isRunning, isMotionReduced, level, levels]);

  const animatedProps = useAnimatedProps(() => {
    const barPitch = (width - BAR_WIDTH) / (BAR_COUNT - 1);
    const bars = levels.get().map((barLevel, index) => {
      // Squaring the decibel scale separates syllables from background noise.
      const barLength = Math.max(
        0.01,
        barLevel * barLevel * (height - BAR_WIDTH),
      );
      return `M${BAR_WIDTH / 2 + index * barPitch} ${(height - barLength) / 2}v${barLength}`;
    });
    return {d: bars.join('')};
  });

  const color = colors[isActive ? tone : 'border'];
  return (
    <View
      aria-hidden
      style={{height}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={width}
            y2={0}>
            <Stop
              offset={0}
              stopColor={color}
              stopOpacity={isActive ? 0.3 : 1}
            />
            <Stop offset={1} stopColor={color} />
          </LinearGradient>
        </Defs>
        <AnimatedPath
          animatedProps={animatedProps}
          stroke={`url(#${gradientId})`}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
};

export default LevelMeter;
