import { Screen } from '../../core/components/Screen'

export function LegalScreen() {
	return <Screen title="">{null}</Screen>
}
