import { Screen } from '../../core/components/Screen'

export function SettingsScreen() {
	return <Screen title="">{null}</Screen>
}
