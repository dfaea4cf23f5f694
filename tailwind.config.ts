import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { colorsByScheme, type ThemeColors } from './src/theme/colors';
import { borderRadii, spacing } from './src/theme/layout';
import { fontFamilies, fontSizes } from './src/theme/typography';

function createColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--${token}`, value]));
}

const colorVariablesPlugin = plugin(({ addBase }) => {
  addBase({
    ':root': createColorVariables(colorsByScheme.light),
    '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(colorsByScheme.dark) },
  });
});

const config: Config = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(colorsByScheme.light).map((token) => [token, `var(--${token})`]),
      ),
    },
    spacing,
    borderRadius: borderRadii,
    fontFamily: fontFamilies,
    fontSize: fontSizes,
  },
  // `font-bold` must select the bold family and set no `fontWeight`. Preflight styles only HTML.
  corePlugins: { fontWeight: false, preflight: false },
  plugins: [colorVariablesPlugin],
};

export default config;
