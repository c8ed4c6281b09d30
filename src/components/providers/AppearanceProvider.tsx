import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { useShallow } from 'zustand/react/shallow';

import { FormatterContext } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { createPaperTheme } from '../../theme/createPaperTheme';
import { THEMES } from '../../theme/themes';
import { AppThemeContext } from '../../theme/useAppTheme';
import { createFormatter } from '../../utils/formatter';

/** Provides what follows the settings: the theme and the formatter. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { locale, translate } = useServices();
  const theme = THEMES[useSettings((settings) => settings.theme)];
  const units = useSettings(
    useShallow(({ unit, temperatureUnit, consumptionUnit }) => ({ unit, temperatureUnit, consumptionUnit })),
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const formatter = useMemo(() => createFormatter(locale, units, translate), [locale, units, translate]);

  return (
    <AppThemeContext value={theme}>
      <FormatterContext value={formatter}>
        <PaperProvider theme={paperTheme}>
          <StatusBar style={theme.isDark ? 'light' : 'dark'} />
          <NavigationBar hidden={false} style={theme.isDark ? 'light' : 'dark'} />
          {children}
        </PaperProvider>
      </FormatterContext>
    </AppThemeContext>
  );
}
