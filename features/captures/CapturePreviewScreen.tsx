import { Screen } from '../../core/components/Screen'

export function CapturePreviewScreen() {
	return <Screen title="">{null}</Screen>
}
