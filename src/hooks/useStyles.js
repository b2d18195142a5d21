import {useTheme} from '../context/ThemeContext';

const styleSheetsByFactory = new WeakMap();

/** Returns `createStyles(colors)` for the current theme, built once per theme. */
export function useStyles(createStyles) {
  const {colors} = useTheme();
  if (!styleSheetsByFactory.has(createStyles)) {
    styleSheetsByFactory.set(createStyles, new Map());
  }
  const styleSheets = styleSheetsByFactory.get(createStyles);
  if (!styleSheets.has(colors)) {
    styleSheets.set(colors, createStyles(colors));
  }
  return styleSheets.get(colors);
}
