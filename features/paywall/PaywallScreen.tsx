import { Screen } from '../../core/components/Screen'

export function PaywallScreen() {
	return <Screen title="">{null}</Screen>
}
