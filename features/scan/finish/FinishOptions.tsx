import { ScrollView, StyleSheet, View } from 'react-native'

import { AppText } from '../../../core/components/AppText'
import { PillSelector } from '../../../core/components/PillSelector'
import { Toggle } from '../../../core/components/Toggle'
import { useIsShortWindow } from '../../../core/hooks/useIsShortWindow'
import { scanText } from '../../../core/i18n/scanText'
import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { FrameCarousel } from './FrameCarousel'
import { InkSelector } from './InkSelector'
import type { WarpedScan } from './previewComposition'
import type { ScanFinishModel } from './ScanFinishModel'

const COLOR_OPTIONS = [
	{ value: 'original', label: scanText.finish.original },
	{ value: 'evenLight', label: scanText.finish.evenLight }
]

type Props = { scan: WarpedScan; model: ScanFinishModel }

/** The frame, signature and color controls. They scroll if large text leaves too little room. */
export function FinishOptions({ scan, model }: Props) {
	const { colors } = useAppTheme()
	const spacing = useIsShortWindow() ? 6 : 12
	const isSigned = scan.signaturePlacement !== null

	return (
		<ScrollView
			bounces={false}
			style={styles.options}
			contentContainerStyle={{ paddingVertical: spacing, gap: spacing }}
		>
			<FrameCarousel scan={scan} model={model} />
			<View style={[styles.rows, { gap: spacing / 2 }]}>
				<View style={[styles.divider, { backgroundColor: colors.border }]} />
				<View style={styles.row}>
					<View style={styles.label}>
						<AppText variant="label">{scanText.signature.label}</AppText>
						<AppText variant="caption" color="textMuted">
							{isSigned ? scanText.signature.onHint : scanText.signature.offHint}
						</AppText>
					</View>
					{isSigned && (
						<InkSelector
							value={scan.signatureInk}
							onChange={signatureInk => model.setOptions({ signatureInk })}
						/>
					)}
					<Toggle
						label={scanText.signature.label}
						value={isSigned}
						onChange={isEnabled => model.setSignatureEnabled(isEnabled)}
					/>
				</View>
				<View style={styles.row}>
					<AppText variant="label" style={styles.label}>
						{scanText.finish.color}
					</AppText>
					<PillSelector
						label={scanText.finish.color}
						options={COLOR_OPTIONS}
						value={scan.evenLight ? 'evenLight' : 'original'}
						onChange={value => model.setOptions({ evenLight: value === 'evenLight' })}
						style={styles.selector}
					/>
				</View>
			</View>
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	options: { flexGrow: 0 },
	rows: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN },
	divider: { height: 1 },
	row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
	label: { flex: 1 },
	selector: { flex: 3 }
})
