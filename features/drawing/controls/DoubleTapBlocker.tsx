import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

const DOUBLE_TAP_INTERVAL_MS = 350

/**
 * Absorbs taps on the bottom row of controls for a moment after it mounts. The second tap on Done
 * or Aligned would otherwise press Unlock or Start drawing, which appear in the same position.
 */
export function DoubleTapBlocker() {
	const [isBlocking, setIsBlocking] = useState(true)
	useEffect(() => {
		const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS)
		return () => clearTimeout(timer)
	}, [])
	return isBlocking && <View collapsable={false} style={styles.blocker} />
}

const styles = StyleSheet.create({
	blocker: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 130 }
})
