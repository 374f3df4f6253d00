import { builtinText } from '../../core/i18n/builtinText'
import { BUILTIN_CATEGORIES, BUILTIN_REFERENCES } from './builtinReferences'

test('every named reference is listed once', () => {
	const ids = BUILTIN_REFERENCES.map(reference => reference.id)

	expect(ids.sort()).toEqual(Object.keys(builtinText.names).sort())
})

test('the first two rows of the grid show every category', () => {
	const categories = BUILTIN_REFERENCES.slice(0, 6).map(reference => reference.category)

	expect(new Set(categories)).toEqual(new Set(BUILTIN_CATEGORIES))
})
