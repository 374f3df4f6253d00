import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Icon } from '../../core/components/Icon'
import { Touchable } from '../../core/components/Touchable'
import { useIsShortWindow } from '../../core/hooks/useIsShortWindow'
import { paywallText } from '../../core/i18n/paywallText'
import type { Plan } from '../../core/services/billing'
import { RADIUS } from '../../core/theme/layout'
import { useAppTheme } from '../../core/theme/ThemeContext'

/** The characters of display text that fit a half-width card on a 320 pt screen. */
const MAX_TILE_PRICE_LENGTH = 7

const { planNames, periods } = paywallText

type ContentProps = { plan: Plan; isSelected: boolean }

function RadioIcon({ isSelected }: { isSelected: boolean }) {
	if (isSelected) return <Icon name="check-circle" size={22} color="accentText" />
	return <Icon name="circle-outline" size={22} color="textMuted" />
}

function TileContent({ plan, isSelected }: ContentProps) {
	const isShortWindow = useIsShortWindow()
	return (
		<View style={isShortWindow ? styles.shortTile : styles.tile}>
			<View style={styles.tileHeader}>
				<AppText variant="label">{planNames[plan.id]}</AppText>
				<RadioIcon isSelected={isSelected} />
			</View>
			<AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
				{plan.displayPrice}
			</AppText>
			<AppText variant="caption" color="textMuted">
				{periods[plan.id]}
			</AppText>
		</View>
	)
}

function RowContent({ plan, isSelected }: ContentProps) {
	return (
		<View style={styles.row}>
			<RadioIcon isSelected={isSelected} />
			<AppText variant="label">{planNames[plan.id]}</AppText>
			<View style={styles.rowPrice}>
				<AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
					{plan.displayPrice}
				</AppText>
				<AppText variant="caption" color="textMuted">
					{periods[plan.id]}
				</AppText>
			</View>
		</View>
	)
}

type Props = {
	plans: Plan[]
	selectedPlan: Plan
	disabled: boolean
	onSelectPlan: (plan: Plan) => void
}

/** Shows the plans side by side, or as full-width rows for long prices and large text. */
export function PlanSelector({ plans, selectedPlan, disabled, onSelectPlan }: Props) {
	const { colors } = useAppTheme()
	const { fontScale } = useWindowDimensions()
	const fitsTiles = plans.every(
		plan => plan.displayPrice.length * fontScale <= MAX_TILE_PRICE_LENGTH
	)
	const Content = fitsTiles ? TileContent : RowContent
	const selectedColors = { backgroundColor: colors.accentMuted, borderColor: colors.accent }
	const unselectedColors = {
		backgroundColor: colors.surfaceMuted,
		borderColor: colors.surfaceMuted
	}

	return (
		<View
			role="radiogroup"
			aria-label={paywallText.plans}
			style={fitsTiles ? styles.tiles : styles.rows}
		>
			{plans.map(plan => {
				const isSelected = plan.id === selectedPlan.id
				return (
					<Touchable
						key={plan.id}
						role="radio"
						aria-label={`${planNames[plan.id]}, ${plan.displayPrice} ${periods[plan.id]}`}
						aria-checked={isSelected}
						disabled={disabled && !isSelected}
						onPress={() => onSelectPlan(plan)}
						style={[
							styles.card,
							fitsTiles && styles.tileCard,
							isSelected ? selectedColors : unselectedColors
						]}
					>
						<Content plan={plan} isSelected={isSelected} />
					</Touchable>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create({
	tiles: { flexDirection: 'row', gap: 12 },
	rows: { gap: 8 },
	card: { paddingHorizontal: 14, borderRadius: RADIUS.card, borderWidth: 2 },
	tileCard: { flex: 1 },
	tile: { paddingVertical: 12, gap: 2 },
	shortTile: { paddingVertical: 6 },
	tileHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
	row: { paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 8 },
	rowPrice: { flex: 1, alignItems: 'flex-end' }
})
