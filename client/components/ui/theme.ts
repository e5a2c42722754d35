import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { themeColors, type Colors } from '@/constants/colors';
import { sizes } from '@/constants/tokens';

// One subscription for the app. On web, `useColorScheme` reads the media query in every render and
// adds a listener per component.
const useAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearance.setState({ colorScheme }));

function useThemeName(): keyof typeof themeColors {
  return useAppearance().colorScheme === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return themeColors[useThemeName()];
}

/** Builds a style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create<Styles>(buildStyles(themeColors.light)),
    dark: StyleSheet.create<Styles>(buildStyles(themeColors.dark)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}

/** True when large text or zoom leaves no room for anything beside a row's text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.narrowBreakpoint;
}
