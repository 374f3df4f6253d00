import { FlashList } from '@shopify/flash-list'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '../../core/components/AppText'
import { Banner } from '../../core/components/Banner'
import { Button } from '../../core/components/Button'
import { EmptyState } from '../../core/components/EmptyState'
import { Screen } from '../../core/components/Screen'
import { captureText } from '../../core/i18n/captureText'
import { commonText } from '../../core/i18n/commonText'
import { useGoBack } from '../../core/navigation/useGoBack'
import { useServices } from '../../core/services/ServicesContext'
import { useStores } from '../../core/store/StoresContext'
import { useSnapshot } from '../../core/store/useSnapshot'
import { CENTERED_COLUMN, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../core/theme/layout'
import { startThumbnailCreation } from './photoThumbnails'
import type { QueueItem } from './queueItems'
import { CaptureRow, UnreadableRow } from './QueueRows'
import { QueueSheets } from './QueueSheets'
import { useQueueModel } from './useQueueModel'

const text = captureText.queue

export function CaptureQueueScreen() {
	const services = useServices()
	const { captures } = useStores()
	const insets = useSafeAreaInsets()
	const goBack = useGoBack()
	const model = useQueueModel()
	const { items, retryableCaptures, sheet } = useSnapshot(model)
	const hasFooter = retryableCaptures.length > 0

	useEffect(() => startThumbnailCreation(services, captures), [services, captures])

	function renderContent(item: QueueItem) {
		if (item.type === 'capture') return <CaptureRow item={item} model={model} />
		if (item.type === 'unreadable') return <UnreadableRow id={item.id} model={model} />
		return (
			<View style={styles.section}>
				<AppText role="heading" variant="title">
					{text.sections[item.id]}
				</AppText>
				{item.id === 'failed' && retryableCaptures.length > 1 && (
					<Button
						variant="link"
						label={text.retryAll}
						onPress={() => model.retryCaptures(retryableCaptures)}
					/>
				)}
			</View>
		)
	}

	if (items.length === 0) {
		return (
			<Screen title={text.title}>
				<EmptyState illustration="emptyQueue" {...text.empty}>
					<Button variant="tinted" label={commonText.done} onPress={goBack} style={styles.done} />
				</EmptyState>
			</Screen>
		)
	}

	return (
		<Screen title={text.title}>
			<FlashList
				data={items}
				keyExtractor={item => item.id}
				getItemType={item => item.type}
				maintainVisibleContentPosition={{ disabled: true }}
				contentContainerStyle={{ paddingBottom: hasFooter ? 0 : insets.bottom }}
				ListHeaderComponent={
					<View style={[styles.column, styles.banner]}>
						<Banner icon="shield-check-outline" text={text.banner} />
					</View>
				}
				renderItem={({ item }) => (
					<View testID={`${item.type}-row`} style={styles.column}>
						{renderContent(item)}
					</View>
				)}
			/>
			{hasFooter && (
				<View style={[styles.column, styles.footer, { marginBottom: insets.bottom }]}>
					<Button
						variant="tinted"
						icon="folder-outline"
						label={text.changeDestination}
						onPress={() => model.openSheet({ kind: 'destination', captures: retryableCaptures })}
					/>
				</View>
			)}
			{sheet && <QueueSheets key={sheet.kind} sheet={sheet} model={model} />}
		</Screen>
	)
}

const styles = StyleSheet.create({
	column: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN },
	banner: { paddingTop: 4, paddingBottom: 10 },
	section: {
		minHeight: MIN_TOUCH_SIZE,
		marginBottom: 2,
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		alignContent: 'center',
		justifyContent: 'space-between'
	},
	footer: { paddingVertical: 8 },
	done: { minWidth: 160 }
})
