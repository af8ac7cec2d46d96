import type {i18n as I18n} from 'i18next';
import {useMemo, type PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';

import {TEXT_SCALES, type Preferences} from '@/entities/preferences/model/preferencesStore';
import {useLayoutDirection} from '@/shared/i18n/i18n';
import {useServices} from '@/shared/services/services';
import {ThemeContext} from '@/shared/theme/theme';

interface PresentationProviderProps extends PropsWithChildren {
  i18n: I18n;
  preferences: Preferences;
}

/** Provides the language, the layout direction and the theme. */
export function PresentationProvider({i18n, preferences, children}: PresentationProviderProps) {
  const systemAppearance = useColorScheme();
  const isDark = (preferences.appearance === 'system' ? systemAppearance : preferences.appearance) === 'dark';
  const textScale = TEXT_SCALES[preferences.textSize];
  const theme = useMemo(() => ({isDark, textScale}), [isDark, textScale]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <LanguageDirection>{children}</LanguageDirection>
      </ThemeContext>
    </I18nextProvider>
  );
}

function LanguageDirection({children}: PropsWithChildren) {
  const {DirectionView} = useServices();
  return <DirectionView direction={useLayoutDirection()}>{children}</DirectionView>;
}
