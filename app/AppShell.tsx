import { NavigationContainer } from '@react-navigation/native'
import { useColorScheme } from 'react-native'

import { SheetHost } from '../core/components/SheetHost'
import { ToastHost } from '../core/components/toast/ToastHost'
import { useStores } from '../core/store/StoresContext'
import { useSnapshot } from '../core/store/useSnapshot'
import { DARK_THEME, LIGHT_THEME } from '../core/theme/theme'
import { ThemeContext } from '../core/theme/ThemeContext'
import { ErrorBoundary } from './ErrorBoundary'
import { RootStack } from './RootStack'

/** Applies the theme and stacks the layers: screens, then sheets, then toasts. */
export function AppShell() {
	const { appearance } = useSnapshot(useStores().settings)
	const systemScheme = useColorScheme()
	const scheme = appearance === 'system' ? systemScheme : appearance
	const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME

	return (
		<ThemeContext value={theme}>
			<ErrorBoundary>
				<NavigationContainer theme={theme}>
					<SheetHost>
						<RootStack />
					</SheetHost>
				</NavigationContainer>
				<ToastHost />
			</ErrorBoundary>
		</ThemeContext>
	)
}
