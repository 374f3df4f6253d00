import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'

import type { RouteParams } from '../core/navigation/routes'
import { DARK_THEME } from '../core/theme/theme'
import { ThemeContext } from '../core/theme/ThemeContext'
import { CapturePreviewScreen } from '../features/captures/CapturePreviewScreen'
import { CaptureQueueScreen } from '../features/captures/CaptureQueueScreen'
import { DrawingScreen } from '../features/drawing/DrawingScreen'
import { HomeScreen } from '../features/home/HomeScreen'
import { LegalScreen } from '../features/paywall/LegalScreen'
import { PaywallScreen } from '../features/paywall/PaywallScreen'
import { ReferencePickerScreen } from '../features/reference/ReferencePickerScreen'
import { CornerAdjustScreen } from '../features/scan/CornerAdjustScreen'
import { ScanCaptureScreen } from '../features/scan/ScanCaptureScreen'
import { ScanFinishScreen } from '../features/scan/ScanFinishScreen'
import { AboutScreen } from '../features/settings/AboutScreen'
import { SettingsScreen } from '../features/settings/SettingsScreen'

const Stack = createNativeStackNavigator<RouteParams>()

/** On these screens a drag edits the content, so it must not start the iOS back gesture. */
const EDITOR_OPTIONS = { gestureEnabled: false }

/** The `layout` of screens that show the camera or a photo, which are dark in both themes. */
function renderDarkLayout({ children }: { children: ReactElement }) {
	return <ThemeContext value={DARK_THEME}>{children}</ThemeContext>
}

export function RootStack() {
	return (
		<Stack.Navigator screenOptions={{ headerShown: false }}>
			<Stack.Screen name="Home" component={HomeScreen} />
			<Stack.Screen name="ReferencePicker" component={ReferencePickerScreen} />
			<Stack.Screen name="ScanFinish" component={ScanFinishScreen} options={EDITOR_OPTIONS} />
			<Stack.Screen name="CaptureQueue" component={CaptureQueueScreen} />
			<Stack.Screen name="Settings" component={SettingsScreen} />
			<Stack.Screen name="About" component={AboutScreen} />
			<Stack.Screen
				name="Paywall"
				component={PaywallScreen}
				options={{ animation: 'slide_from_bottom' }}
			/>
			<Stack.Screen name="Legal" component={LegalScreen} />
			<Stack.Group screenLayout={renderDarkLayout}>
				<Stack.Screen name="Drawing" component={DrawingScreen} options={EDITOR_OPTIONS} />
				<Stack.Screen name="ScanCapture" component={ScanCaptureScreen} />
				<Stack.Screen name="CornerAdjust" component={CornerAdjustScreen} options={EDITOR_OPTIONS} />
				<Stack.Screen name="CapturePreview" component={CapturePreviewScreen} />
			</Stack.Group>
		</Stack.Navigator>
	)
}
