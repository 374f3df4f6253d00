import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

const IMPACT_STYLES = {
	lock: ImpactFeedbackStyle.Heavy,
	capture: ImpactFeedbackStyle.Medium,
	snap: ImpactFeedbackStyle.Light
}

export function playHaptic(event: keyof typeof IMPACT_STYLES): void {
	void impactAsync(IMPACT_STYLES[event])
}
