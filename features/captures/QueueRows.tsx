import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Button } from '../../core/components/Button'
import { Card } from '../../core/components/Card'
import { StatusLine } from '../../core/components/StatusLine'
import { Thumbnail } from '../../core/components/Thumbnail'
import { Touchable } from '../../core/components/Touchable'
import { captureText } from '../../core/i18n/captureText'
import { commonText } from '../../core/i18n/commonText'
import { formatDate } from '../../core/i18n/formatDate'
import { useAppNavigation } from '../../core/navigation/routes'
import { CaptureActions } from './CaptureActions'
import { CaptureDetails } from './CaptureDetails'
import type { CaptureQueueModel } from './CaptureQueueModel'
import { CaptureThumbnail } from './CaptureThumbnail'
import { hasFile, type CaptureItem } from './queueItems'

export function CaptureRow({ item, model }: { item: CaptureItem; model: CaptureQueueModel }) {
	const navigation = useAppNavigation()
	const { capture } = item
	const summary = (
		<View style={styles.summary}>
			<CaptureThumbnail capture={capture} />
			<View style={styles.text}>
				<View style={styles.title}>
					<AppText variant="label">{captureText.kinds[capture.kind]}</AppText>
					<AppText variant="caption" color="textMuted">
						{formatDate(capture.createdAt)}
					</AppText>
				</View>
				<CaptureDetails item={item} />
			</View>
		</View>
	)

	return (
		<Card style={styles.card}>
			{hasFile(capture) ? (
				<Touchable
					accessibilityHint={captureText.preview.hint}
					onPress={() => navigation.navigate('CapturePreview', { captureId: capture.id })}
				>
					{summary}
				</Touchable>
			) : (
				summary
			)}
			<CaptureActions item={item} model={model} />
		</Card>
	)
}

export function UnreadableRow({ id, model }: { id: string; model: CaptureQueueModel }) {
	const text = captureText.queue.unreadable
	return (
		<Card style={styles.card}>
			<View style={styles.summary}>
				<Thumbnail uri={null} fallbackIcon="file-alert-outline" />
				<View style={styles.text}>
					<AppText variant="label">{text.title}</AppText>
					<StatusLine icon="alert-circle" color="danger" text={text.status} />
					<AppText variant="caption">{text.detail}</AppText>
				</View>
			</View>
			<Button
				compact
				variant="danger"
				icon="trash-can-outline"
				label={commonText.delete}
				onPress={() => model.openSheet({ kind: 'deleteUnreadable', id })}
			/>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { marginBottom: 12, padding: 12, gap: 12 },
	summary: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
	text: { flex: 1, alignSelf: 'center', paddingRight: 4 },
	title: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'baseline',
		justifyContent: 'space-between',
		columnGap: 8
	}
})
