import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_HEIGHT = 700

/** Returns true on small phones, where illustrations and spacing must shrink. */
export function useIsShortWindow(): boolean {
	return useWindowDimensions().height < MIN_REGULAR_HEIGHT
}
