import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { ICON_FONT_SOURCE } from '../core/components/Icon'
import { createSerialCamera } from '../core/services/serialCamera'
import type { Services } from '../core/services/services'
import { ServicesContext } from '../core/services/ServicesContext'
import { openStores } from '../core/store/stores'
import { StoresContext } from '../core/store/StoresContext'
import { FONT_SOURCES } from '../core/theme/typography'
import { useLateSaveNotice } from '../features/captures/useLateSaveNotice'
import { AppShell } from './AppShell'
import { useForegroundRefresh } from './useForegroundRefresh'

void SplashScreen.preventAutoHideAsync()

export function App(props: { services: Services }) {
	const [services] = useState(() => ({
		...props.services,
		camera: createSerialCamera(props.services.camera)
	}))
	const [stores] = useState(() => openStores(services))
	const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...ICON_FONT_SOURCE })
	const isReady = areFontsLoaded || fontError !== null

	useForegroundRefresh(stores)
	useLateSaveNotice(stores.captures)
	useEffect(() => {
		if (isReady) SplashScreen.hide()
	}, [isReady])

	return (
		<GestureHandlerRootView style={styles.root}>
			<SafeAreaProvider>
				<ServicesContext value={services}>
					<StoresContext value={stores}>{isReady && <AppShell />}</StoresContext>
				</ServicesContext>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	)
}

const styles = StyleSheet.create({
	root: { flex: 1 }
})
