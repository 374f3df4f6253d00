import { Screen } from '../../core/components/Screen'

export function CornerAdjustScreen() {
	return <Screen title="">{null}</Screen>
}
