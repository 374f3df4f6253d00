import { Screen } from '../../core/components/Screen'

export function AboutScreen() {
	return <Screen title="">{null}</Screen>
}
