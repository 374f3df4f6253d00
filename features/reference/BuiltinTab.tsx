import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Chip } from '../../core/components/Chip'
import { builtinText } from '../../core/i18n/builtinText'
import { referenceText } from '../../core/i18n/referenceText'
import { SCREEN_MARGIN } from '../../core/theme/layout'
import { BUILTIN_CATEGORIES, BUILTIN_REFERENCES, type BuiltinReference } from './builtinReferences'
import { ReferenceGrid } from './ReferenceGrid'
import type { ReferencePickerModel } from './ReferencePickerModel'

export function BuiltinTab({ model }: { model: ReferencePickerModel }) {
	const [category, setCategory] = useState<BuiltinReference['category'] | null>(null)
	const tiles = BUILTIN_REFERENCES.filter(
		builtin => category === null || builtin.category === category
	).map(builtin => ({
		id: builtin.id,
		name: builtinText.names[builtin.id],
		thumbnail: builtin.thumbnail,
		onPress: () => model.chooseBuiltin(builtin)
	}))

	return (
		<>
			<ScrollView
				horizontal
				role="radiogroup"
				aria-label={referenceText.category}
				showsHorizontalScrollIndicator={false}
				style={styles.categories}
				contentContainerStyle={styles.chips}
			>
				<Chip
					label={referenceText.allCategories}
					selected={category === null}
					onPress={() => setCategory(null)}
				/>
				{BUILTIN_CATEGORIES.map(id => (
					<Chip
						key={id}
						label={builtinText.categories[id]}
						selected={category === id}
						onPress={() => setCategory(id)}
					/>
				))}
			</ScrollView>
			<ReferenceGrid key={category} tiles={tiles} />
		</>
	)
}

const styles = StyleSheet.create({
	categories: { flexGrow: 0, flexShrink: 0 },
	chips: {
		flexGrow: 1,
		paddingHorizontal: SCREEN_MARGIN,
		paddingVertical: 4,
		justifyContent: 'center',
		gap: 8
	}
})
