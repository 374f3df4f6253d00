import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import {
	createContext,
	useEffect,
	useState,
	type Dispatch,
	type ReactNode,
	type SetStateAction
} from 'react'
import { StyleSheet, View } from 'react-native'

import { useRequiredContext } from '../hooks/useRequiredContext'

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null)

/** Shows sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }) {
	const [sheetCount, setSheetCount] = useState(0)
	const isCovered = sheetCount > 0
	return (
		<SheetCountContext value={setSheetCount}>
			<BottomSheetModalProvider>
				<View
					collapsable={false}
					accessibilityElementsHidden={isCovered}
					importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
					style={styles.content}
				>
					{children}
				</View>
			</BottomSheetModalProvider>
		</SheetCountContext>
	)
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
	const setSheetCount = useRequiredContext(SheetCountContext, 'SheetCountContext')
	useEffect(() => {
		setSheetCount(count => count + 1)
		return () => setSheetCount(count => count - 1)
	}, [setSheetCount])
}

const styles = StyleSheet.create({
	content: { flex: 1 }
})
