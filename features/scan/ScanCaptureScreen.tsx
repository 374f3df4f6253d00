import { Screen } from '../../core/components/Screen'

export function ScanCaptureScreen() {
	return <Screen title="">{null}</Screen>
}
