import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from './colors';

type Theme = { scheme: ColorScheme; colors: Colors; textScale: number };

const ThemeContext = createContext<Theme>({ scheme: 'light', colors: COLORS.light, textScale: 1 });

type Props = { scheme: ColorScheme; textScale: number; children: ReactNode };

/** Provides the theme to `useTheme`, and its colours to Tailwind classes as CSS variables. */
export function ThemeProvider({ scheme, textScale, children }: Props) {
  const theme = useMemo(() => ({ scheme, colors: COLORS[scheme], textScale }), [scheme, textScale]);
  const colorVariables = useMemo(() => {
    const entries = Object.entries(COLORS[scheme]);
    return vars(Object.fromEntries(entries.map(([name, color]) => [`--color-${name}`, color])));
  }, [scheme]);

  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={colorVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
