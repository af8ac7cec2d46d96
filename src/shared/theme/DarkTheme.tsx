import {useMemo, type PropsWithChildren} from 'react';

import {ThemeContext, useTheme} from './theme';

/** Uses the dark colors for its children, whatever the appearance setting. */
export function DarkTheme({children}: PropsWithChildren) {
  const {textScale} = useTheme();
  const theme = useMemo(() => ({isDark: true, textScale}), [textScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
