import { createContext, useContext } from 'react'

import { LIGHT_THEME, type AppTheme } from './theme'

export const ThemeContext = createContext(LIGHT_THEME)

export function useAppTheme(): AppTheme {
	return useContext(ThemeContext)
}
