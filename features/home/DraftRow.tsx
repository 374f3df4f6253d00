import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Button } from '../../core/components/Button'
import { IconButton } from '../../core/components/IconButton'
import { StatusLine } from '../../core/components/StatusLine'
import { Thumbnail } from '../../core/components/Thumbnail'
import { Touchable } from '../../core/components/Touchable'
import { commonText } from '../../core/i18n/commonText'
import { formatDate } from '../../core/i18n/formatDate'
import { homeText } from '../../core/i18n/homeText'
import { useServices } from '../../core/services/ServicesContext'
import type { DraftRowData } from './draftRows'
import type { HomeSheet } from './HomeModel'

type Props = { row: DraftRowData; onResume: () => void; onOpenSheet: (sheet: HomeSheet) => void }

export function DraftRow({ row, onResume, onOpenSheet }: Props) {
	const { fileStorage } = useServices()
	const name = (
		<AppText variant="label" numberOfLines={2}>
			{row.name}
		</AppText>
	)

	if (row.status !== 'ready') {
		return (
			<View testID="draft-row" style={styles.row}>
				<Thumbnail uri={null} />
				<View style={styles.text}>
					{name}
					<StatusLine icon="alert-circle" color="danger" text={homeText[row.status]} />
				</View>
				<Button
					variant="danger"
					compact
					label={commonText.delete}
					aria-label={homeText.deleteDraft(row.name)}
					onPress={() => onOpenSheet({ kind: 'delete', id: row.id, name: row.name })}
				/>
			</View>
		)
	}

	return (
		<View testID="draft-row" style={styles.row}>
			<Touchable onPress={onResume} style={styles.summary}>
				<Thumbnail uri={fileStorage.getUri(row.thumbnailPath)} />
				<View style={styles.text}>
					{name}
					<AppText variant="caption" color="textMuted">
						{formatDate(row.draft.updatedAt)}
					</AppText>
				</View>
			</Touchable>
			<IconButton
				icon="dots-vertical"
				color="textMuted"
				label={homeText.draftMenu(row.name)}
				onPress={() => onOpenSheet({ kind: 'menu', draft: row.draft })}
				style={styles.menu}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	row: { paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 12 },
	summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
	text: { flex: 1 },
	menu: { marginRight: -10 }
})
