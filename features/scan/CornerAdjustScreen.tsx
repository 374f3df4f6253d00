import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '../../core/components/AppText'
import { Button } from '../../core/components/Button'
import { PillSelector } from '../../core/components/PillSelector'
import { showToast } from '../../core/components/toast/showToast'
import { ToolButton } from '../../core/components/ToolButton'
import { useIsShortWindow } from '../../core/hooks/useIsShortWindow'
import { useLayoutSize } from '../../core/hooks/useLayoutSize'
import { commonText } from '../../core/i18n/commonText'
import { scanText } from '../../core/i18n/scanText'
import { useAppNavigation } from '../../core/navigation/routes'
import { useServices } from '../../core/services/ServicesContext'
import { RATIO_PRESETS } from '../../core/storage/schemas/scan'
import { useStores } from '../../core/store/StoresContext'
import { useSnapshot } from '../../core/store/useSnapshot'
import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../core/theme/layout'
import { CornerAdjustModel } from './corners/CornerAdjustModel'
import { CornerEditor } from './corners/CornerEditor'
import { CornerStatus } from './corners/CornerStatus'
import { ScanStep } from './ScanStep'

const RATIO_OPTIONS = RATIO_PRESETS.map(value => ({ value, label: scanText.ratio[value] }))

export function CornerAdjustScreen() {
	const services = useServices()
	const stores = useStores()
	const navigation = useAppNavigation()
	const insets = useSafeAreaInsets()
	const isShortWindow = useIsShortWindow()
	const [stageSize, handleStageLayout] = useLayoutSize()
	const [model] = useState(() => new CornerAdjustModel(services, stores.scan, showToast))
	const { isApplying } = useSnapshot(model)

	async function applyCorners() {
		if ((await model.applyCorners()) && navigation.isFocused()) navigation.navigate('ScanFinish')
	}

	return (
		<ScanStep title={scanText.corners.title} busy={isApplying}>
			{scan => (
				<>
					<View aria-live="polite" style={styles.status}>
						<CornerStatus scan={scan} />
					</View>
					<View onLayout={handleStageLayout} style={styles.stage}>
						{stageSize && (
							<CornerEditor
								scan={scan}
								stageSize={stageSize}
								onChange={corners => model.setCorners(corners)}
							/>
						)}
					</View>
					<View style={[styles.controls, { paddingBottom: insets.bottom + 8 }]}>
						{!isShortWindow && (
							<AppText color="textMuted" centered>
								{scanText.corners.hint}
							</AppText>
						)}
						<PillSelector
							label={scanText.ratio.label}
							options={RATIO_OPTIONS}
							value={scan.ratioPreset}
							onChange={preset => model.setRatioPreset(preset)}
						/>
						<View style={styles.actions}>
							<ToolButton
								icon="rotate-right-variant"
								label={scanText.corners.rotate}
								fill="surface"
								onPress={() => model.rotatePhoto()}
								style={styles.tool}
							/>
							<ToolButton
								icon="restore"
								label={commonText.reset}
								fill="surface"
								onPress={() => model.resetCorners()}
								style={styles.tool}
							/>
							<Button
								icon="check"
								label={scanText.corners.apply}
								busy={isApplying}
								onPress={applyCorners}
								style={styles.apply}
							/>
						</View>
					</View>
				</>
			)}
		</ScanStep>
	)
}

const styles = StyleSheet.create({
	status: { paddingHorizontal: SCREEN_MARGIN },
	stage: { flex: 1 },
	controls: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN, gap: 12 },
	actions: { flexDirection: 'row', gap: 8 },
	tool: { width: 72 },
	apply: { flex: 1 }
})
