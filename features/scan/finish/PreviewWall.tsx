import { StyleSheet, View } from 'react-native'

import { AppText } from '../../../core/components/AppText'
import { Button } from '../../../core/components/Button'
import { ProgressOverlay } from '../../../core/components/ProgressOverlay'
import { Spinner } from '../../../core/components/Spinner'
import { useLayoutSize } from '../../../core/hooks/useLayoutSize'
import { commonText } from '../../../core/i18n/commonText'
import { scanText } from '../../../core/i18n/scanText'
import { useServices } from '../../../core/services/ServicesContext'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { RADIUS, SCREEN_MARGIN, SOFT_SHADOW } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { DEFAULT_PLACEMENT } from '../composition/signatureLayout'
import { composePreview, type WarpedScan } from './previewComposition'
import type { ScanFinishModel } from './ScanFinishModel'
import { ScanPreview } from './ScanPreview'

type Props = { scan: WarpedScan; model: ScanFinishModel }

/** The neutral wall behind the preview, with its loading, export and failure states. */
export function PreviewWall({ scan, model }: Props) {
	const { colors } = useAppTheme()
	const { fileStorage } = useServices()
	const [wallSize, handleLayout] = useLayoutSize()
	const images = useSnapshot(model.previews)
	const isExporting = useSnapshot(model.exporter).activity !== null

	return (
		<View onLayout={handleLayout} style={[styles.wall, { backgroundColor: colors.wall }]}>
			{wallSize && (
				<ScanPreview
					composition={composePreview(fileStorage, scan, images)}
					storedPlacement={scan.signaturePlacement ?? DEFAULT_PLACEMENT}
					wallSize={wallSize}
					onPlacementChange={signaturePlacement => model.setOptions({ signaturePlacement })}
				/>
			)}
			{images.status === 'loading' && !isExporting && (
				<View style={styles.progress}>
					<Spinner />
				</View>
			)}
			{images.status === 'failed' && !isExporting && (
				<View role="alert" style={[styles.card, { backgroundColor: colors.surface }]}>
					<AppText variant="label" centered>
						{scanText.finish.previewFailed}
					</AppText>
					<Button
						compact
						variant="tinted"
						label={commonText.tryAgain}
						onPress={model.refreshPreviews}
					/>
				</View>
			)}
			{isExporting && <ProgressOverlay label={scanText.finish.exporting} />}
		</View>
	)
}

const styles = StyleSheet.create({
	wall: { flexGrow: 1, minHeight: 150, alignItems: 'center', justifyContent: 'center' },
	progress: { position: 'absolute', top: 12, right: 12 },
	card: {
		marginHorizontal: SCREEN_MARGIN,
		padding: SCREEN_MARGIN,
		borderRadius: RADIUS.card,
		boxShadow: SOFT_SHADOW,
		gap: 8
	}
})
