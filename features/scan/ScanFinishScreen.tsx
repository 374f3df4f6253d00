import { Screen } from '../../core/components/Screen'

export function ScanFinishScreen() {
	return <Screen title="">{null}</Screen>
}
