import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Button } from '../../core/components/Button'
import { Sheet } from '../../core/components/Sheet'
import { StatusLine } from '../../core/components/StatusLine'
import { commonText } from '../../core/i18n/commonText'
import { homeText } from '../../core/i18n/homeText'
import { RADIUS } from '../../core/theme/layout'
import { useAppTheme } from '../../core/theme/ThemeContext'
import { TEXT_STYLES } from '../../core/theme/typography'

const MAX_NAME_LENGTH = 120

type Props = { initialName: string; onSave: (name: string) => void; onCancel: () => void }

/** Dismissing the sheet saves a valid name, so that only Cancel discards typed text. */
export function RenameSheet({ initialName, onSave, onCancel }: Props) {
	const { colors, dark } = useAppTheme()
	const [text, setText] = useState(initialName)
	const name = text.trim()
	const isEmpty = name === ''
	const saveName = () => onSave(name)

	return (
		<Sheet title={homeText.rename.title} onClose={isEmpty ? onCancel : saveName}>
			<View style={styles.field}>
				<AppText variant="captionStrong" color="textMuted">
					{homeText.rename.field}
				</AppText>
				<BottomSheetTextInput
					aria-label={homeText.rename.field}
					// A controlled value would arrive through the sheet's portal a frame late and drop input.
					defaultValue={initialName}
					onChangeText={setText}
					onSubmitEditing={isEmpty ? undefined : saveName}
					maxLength={MAX_NAME_LENGTH}
					autoFocus
					selectTextOnFocus
					returnKeyType="done"
					keyboardAppearance={dark ? 'dark' : 'light'}
					style={[styles.input, { color: colors.text, backgroundColor: colors.surfaceMuted }]}
				/>
				{isEmpty && <StatusLine icon="alert-circle" color="danger" text={homeText.rename.empty} />}
			</View>
			<View style={styles.actions}>
				<Button
					variant="neutral"
					label={commonText.cancel}
					onPress={onCancel}
					style={styles.action}
				/>
				<Button
					label={homeText.rename.save}
					disabled={isEmpty}
					onPress={saveName}
					style={styles.action}
				/>
			</View>
		</Sheet>
	)
}

const styles = StyleSheet.create({
	field: { gap: 4 },
	input: {
		minHeight: 52,
		paddingHorizontal: 16,
		borderRadius: RADIUS.button,
		fontFamily: TEXT_STYLES.body.fontFamily,
		fontSize: 17
	},
	actions: { flexDirection: 'row', gap: 8 },
	action: { flex: 1 }
})
