import { Screen } from '../../core/components/Screen'

export function CaptureQueueScreen() {
	return <Screen title="">{null}</Screen>
}
