import {
	BottomSheetBackdrop,
	BottomSheetModal,
	BottomSheetScrollView,
	type BottomSheetBackdropProps
} from '@gorhom/bottom-sheet'
import { useLayoutEffect, useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useHardwareBack } from '../hooks/useHardwareBack'
import { commonText } from '../i18n/commonText'
import { CENTERED_COLUMN, SCREEN_MARGIN, SHORT_SPRING } from '../theme/layout'
import { ThemeContext, useAppTheme } from '../theme/ThemeContext'
import { AppText } from './AppText'
import { IconButton } from './IconButton'
import { SheetBackground } from './SheetBackground'
import { SheetHandle } from './SheetHandle'
import { useSheetRegistration } from './SheetHost'

type Props = {
	title: string
	hint?: string
	/** Called when the user dismisses the sheet. The parent then unmounts it. */
	onClose: () => void
	children: ReactNode
}

function Backdrop(props: BottomSheetBackdropProps) {
	return (
		<BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
	)
}

/**
 * A modal bottom sheet that is open while it is mounted. Its content renders in a portal above the
 * navigator, so it has the services, stores and theme, but not the screen's route.
 */
export function Sheet({ title, hint, onClose, children }: Props) {
	const theme = useAppTheme()
	const insets = useSafeAreaInsets()
	const modalRef = useRef<BottomSheetModal>(null)

	useLayoutEffect(() => {
		const modal = modalRef.current
		modal?.present()
		// A modal that is unmounted before its first animation would otherwise stay in the portal.
		return () => modal?.dismiss()
	}, [])
	useSheetRegistration()
	useHardwareBack(onClose)

	// The exit animation of an unmounted sheet also ends in `onDismiss`; its ref is null by then.
	function handleDismiss() {
		if (modalRef.current) onClose()
	}

	return (
		<BottomSheetModal
			ref={modalRef}
			onDismiss={handleDismiss}
			stackBehavior="push"
			topInset={insets.top}
			animationConfigs={SHORT_SPRING}
			enableContentPanningGesture={false}
			keyboardBlurBehavior="restore"
			// By default the sheet is one accessibility element, which hides its controls.
			accessible={false}
			accessibilityRole="none"
			accessibilityLabel={null}
			backdropComponent={Backdrop}
			handleComponent={SheetHandle}
			backgroundComponent={SheetBackground}
			backgroundStyle={{ backgroundColor: theme.colors.surface }}
		>
			<BottomSheetScrollView bounces={false} keyboardShouldPersistTaps="handled">
				<ThemeContext value={theme}>
					<View
						role="dialog"
						aria-modal
						aria-label={title}
						onAccessibilityEscape={onClose}
						style={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}
					>
						<View style={styles.header}>
							<View style={styles.heading}>
								<AppText role="heading" variant="title" numberOfLines={3}>
									{title}
								</AppText>
								{hint !== undefined && <AppText color="textMuted">{hint}</AppText>}
							</View>
							<IconButton
								icon="close"
								label={commonText.close}
								fill="surfaceMuted"
								onPress={onClose}
							/>
						</View>
						{children}
					</View>
				</ThemeContext>
			</BottomSheetScrollView>
		</BottomSheetModal>
	)
}

const styles = StyleSheet.create({
	content: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN, gap: 12 },
	header: { flexDirection: 'row', gap: 12, marginBottom: 4 },
	heading: { flex: 1, justifyContent: 'center', gap: 2 }
})
