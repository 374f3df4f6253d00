import { useFocusEffect } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '../../core/components/AppText'
import { Button } from '../../core/components/Button'
import { EmptyState } from '../../core/components/EmptyState'
import { Screen } from '../../core/components/Screen'
import { showToast } from '../../core/components/toast/showToast'
import { formatDate } from '../../core/i18n/formatDate'
import { homeText } from '../../core/i18n/homeText'
import { useAppNavigation } from '../../core/navigation/routes'
import { useEntitlementGuard } from '../../core/navigation/useEntitlementGuard'
import { useStores } from '../../core/store/StoresContext'
import { useSnapshot } from '../../core/store/useSnapshot'
import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../core/theme/layout'
import { ActionCard } from './ActionCard'
import { DraftRow } from './DraftRow'
import { HomeHeader } from './HomeHeader'
import { HomeModel } from './HomeModel'
import { HomeSheets } from './HomeSheets'
import { NewDrawingCard } from './NewDrawingCard'

export function HomeScreen() {
	const stores = useStores()
	const navigation = useAppNavigation()
	const insets = useSafeAreaInsets()
	const runWhenEntitled = useEntitlementGuard()
	const [model] = useState(() => new HomeModel(stores, showToast))
	const { rows, continuation, sheet } = useSnapshot(model)
	const scan = useSnapshot(stores.scan).record

	useFocusEffect(model.refreshContent)

	const changeDrawing = (navigate: () => void, draftId?: string) =>
		runWhenEntitled(() => model.confirmDrawingChange(navigate, draftId))
	const startDrawing = () => changeDrawing(() => navigation.navigate('ReferencePicker'))
	const resumeDraft = (draftId: string) =>
		changeDrawing(() => navigation.navigate('Drawing', { kind: 'draft', draftId }), draftId)
	const continueDrawing = () =>
		runWhenEntitled(() => navigation.navigate('Drawing', { kind: 'openDrawing' }))
	const startScan = () => runWhenEntitled(() => navigation.navigate('ScanCapture'))
	const continueScan = () =>
		runWhenEntitled(() => navigation.navigate(scan?.warpedUri ? 'ScanFinish' : 'CornerAdjust'))

	const cards = (
		<View style={[styles.column, styles.cards]}>
			<NewDrawingCard onPress={startDrawing} />
			<ActionCard {...homeText.scan} icon="line-scan" onPress={startScan} />
			{continuation && (
				<ActionCard
					title={homeText.continueDrawing}
					hint={`${continuation.drawing.name} · ${formatDate(continuation.drawing.updatedAt)}`}
					thumbnailPath={continuation.thumbnailPath}
					icon="arrow-right"
					onPress={continueDrawing}
				/>
			)}
			{scan?.outputUri === null && (
				<ActionCard
					{...homeText.continueScan}
					thumbnailPath={scan.thumbnailUri}
					icon="arrow-right"
					onPress={continueScan}
				/>
			)}
			{rows.length > 0 && (
				<View style={styles.sectionHeader}>
					<AppText role="heading" variant="title">
						{homeText.drafts}
					</AppText>
					<AppText variant="caption" color="textMuted">
						{homeText.draftCount(rows.length)}
					</AppText>
				</View>
			)}
		</View>
	)

	return (
		<Screen>
			<HomeHeader />
			<FlashList
				data={rows}
				keyExtractor={row => row.id}
				maintainVisibleContentPosition={{ disabled: true }}
				contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
				ListHeaderComponent={cards}
				ListEmptyComponent={
					<EmptyState
						illustration="noDrafts"
						title={homeText.empty.title}
						message={homeText.empty.message}
					>
						<Button variant="tinted" label={homeText.empty.action} onPress={startDrawing} />
					</EmptyState>
				}
				renderItem={({ item }) => (
					<View style={styles.column}>
						<DraftRow
							row={item}
							onResume={() => resumeDraft(item.id)}
							onOpenSheet={next => model.openSheet(next)}
						/>
					</View>
				)}
			/>
			{sheet && <HomeSheets key={sheet.kind} sheet={sheet} model={model} />}
		</Screen>
	)
}

const styles = StyleSheet.create({
	column: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN },
	cards: { paddingTop: 4, paddingBottom: 6, gap: 12 },
	sectionHeader: {
		marginTop: 8,
		flexDirection: 'row',
		alignItems: 'baseline',
		justifyContent: 'space-between'
	}
})
