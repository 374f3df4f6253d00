import { useCallback, useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

import type { Size } from '../geometry/size'

/** Returns a view's last non-empty size, null before its first layout, and its `onLayout` prop. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
	const [size, setSize] = useState<Size | null>(null)
	const handleLayout = useCallback((event: LayoutChangeEvent) => {
		const { width, height } = event.nativeEvent.layout
		if (width === 0 || height === 0) return
		setSize(previous =>
			previous?.width === width && previous.height === height ? previous : { width, height }
		)
	}, [])
	return [size, handleLayout]
}
