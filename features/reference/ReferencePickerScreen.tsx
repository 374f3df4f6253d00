import { Screen } from '../../core/components/Screen'

export function ReferencePickerScreen() {
	return <Screen title="">{null}</Screen>
}
