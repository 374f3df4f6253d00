import { Screen } from '../../core/components/Screen'

export function DrawingScreen() {
	return <Screen title="">{null}</Screen>
}
