import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Spinner } from '../../core/components/Spinner'
import { StatusLine } from '../../core/components/StatusLine'
import { captureText } from '../../core/i18n/captureText'
import { formatByteCount } from '../../core/i18n/formatQuantity'
import type { Capture } from '../../core/storage/schemas/capture'
import type { CaptureItem } from './queueItems'

const text = captureText.queue

function CaptureStatus({ status }: Pick<Capture, 'status'>) {
	if (status === 'failed') {
		return <StatusLine icon="alert-circle" color="danger" text={text.statuses.failed} />
	}
	if (status === 'pending') {
		return <StatusLine icon="clock-outline" color="textMuted" text={text.statuses.pending} />
	}
	return (
		<View style={styles.saving}>
			<View aria-hidden style={styles.spinner}>
				<Spinner />
			</View>
			<AppText variant="captionStrong" color="accentText">
				{text.statuses.saving}
			</AppText>
		</View>
	)
}

/** The status, the cause of a failure, the destination and the size. */
export function CaptureDetails({ item: { capture, failureText } }: { item: CaptureItem }) {
	return (
		<View>
			<CaptureStatus status={capture.status} />
			<AppText variant="caption" color="textMuted" numberOfLines={2}>
				{formatByteCount(capture.byteCount)} · {text.destination(capture.destinationName)}
			</AppText>
			{failureText !== null && <AppText variant="caption">{failureText}</AppText>}
		</View>
	)
}

const styles = StyleSheet.create({
	saving: { flexDirection: 'row', alignItems: 'center', gap: 4 },
	// The platform's small spinner is 20 pt; the other statuses have a 16 pt icon.
	spinner: { margin: -2, transform: [{ scale: 0.7 }] }
})
