import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

const DOUBLE_TAP_INTERVAL_MS = 350

/**
 * Covers its parent for a moment after it mounts, so that the second tap of a double tap does not
 * press a control that the first tap revealed. A new `key` covers the parent again.
 */
export function DoubleTapBlocker() {
	const [isBlocking, setIsBlocking] = useState(true)
	useEffect(() => {
		const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS)
		return () => clearTimeout(timer)
	}, [])
	return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />
}
