import type { builtinText } from '../../core/i18n/builtinText'

export const BUILTIN_CATEGORIES = ['forms', 'stillLife', 'animals', 'plants', 'faces'] as const

export type BuiltinReference = {
	readonly id: keyof typeof builtinText.names
	readonly category: (typeof BUILTIN_CATEGORIES)[number]
	/** Metro asset: a square JPEG study, or a square PNG line subject with transparency. */
	readonly image: number
	/** Metro asset: square and opaque. */
	readonly thumbnail: number
}

/** Line subjects and shaded studies alternate, so that a three-column grid shows both evenly. */
export const BUILTIN_REFERENCES: readonly BuiltinReference[] = [
	{
		id: 'hummingbird',
		category: 'animals',
		image: require('../../assets/references/lines/hummingbird.png'),
		thumbnail: require('../../assets/references/lines/hummingbird-thumbnail.png')
	},
	{
		id: 'pears',
		category: 'stillLife',
		image: require('../../assets/references/studies/pears.jpg'),
		thumbnail: require('../../assets/references/studies/pears-thumbnail.jpg')
	},
	{
		id: 'topknot',
		category: 'faces',
		image: require('../../assets/references/lines/topknot.png'),
		thumbnail: require('../../assets/references/lines/topknot-thumbnail.png')
	},
	{
		id: 'solids',
		category: 'forms',
		image: require('../../assets/references/studies/solids.jpg'),
		thumbnail: require('../../assets/references/studies/solids-thumbnail.jpg')
	},
	{
		id: 'monstera',
		category: 'plants',
		image: require('../../assets/references/lines/monstera.png'),
		thumbnail: require('../../assets/references/lines/monstera-thumbnail.png')
	},
	{
		id: 'jug',
		category: 'stillLife',
		image: require('../../assets/references/studies/jug.jpg'),
		thumbnail: require('../../assets/references/studies/jug-thumbnail.jpg')
	},
	{
		id: 'tiger',
		category: 'animals',
		image: require('../../assets/references/lines/tiger.png'),
		thumbnail: require('../../assets/references/lines/tiger-thumbnail.png')
	},
	{
		id: 'teapot',
		category: 'stillLife',
		image: require('../../assets/references/studies/teapot.jpg'),
		thumbnail: require('../../assets/references/studies/teapot-thumbnail.jpg')
	},
	{
		id: 'curls',
		category: 'faces',
		image: require('../../assets/references/lines/curls.png'),
		thumbnail: require('../../assets/references/lines/curls-thumbnail.png')
	},
	{
		id: 'amphora',
		category: 'forms',
		image: require('../../assets/references/studies/amphora.jpg'),
		thumbnail: require('../../assets/references/studies/amphora-thumbnail.jpg')
	},
	{
		id: 'swan',
		category: 'animals',
		image: require('../../assets/references/lines/swan.png'),
		thumbnail: require('../../assets/references/lines/swan-thumbnail.png')
	},
	{
		id: 'pumpkins',
		category: 'stillLife',
		image: require('../../assets/references/studies/pumpkins.jpg'),
		thumbnail: require('../../assets/references/studies/pumpkins-thumbnail.jpg')
	},
	{
		id: 'olive',
		category: 'plants',
		image: require('../../assets/references/lines/olive.png'),
		thumbnail: require('../../assets/references/lines/olive-thumbnail.png')
	},
	{
		id: 'sphere',
		category: 'forms',
		image: require('../../assets/references/studies/sphere.jpg'),
		thumbnail: require('../../assets/references/studies/sphere-thumbnail.jpg')
	},
	{
		id: 'fox',
		category: 'animals',
		image: require('../../assets/references/lines/fox.png'),
		thumbnail: require('../../assets/references/lines/fox-thumbnail.png')
	},
	{
		id: 'bottle',
		category: 'stillLife',
		image: require('../../assets/references/studies/bottle.jpg'),
		thumbnail: require('../../assets/references/studies/bottle-thumbnail.jpg')
	},
	{
		id: 'tousled',
		category: 'faces',
		image: require('../../assets/references/lines/tousled.png'),
		thumbnail: require('../../assets/references/lines/tousled-thumbnail.png')
	},
	{
		id: 'eggs',
		category: 'stillLife',
		image: require('../../assets/references/studies/eggs.jpg'),
		thumbnail: require('../../assets/references/studies/eggs-thumbnail.jpg')
	},
	{
		id: 'octopus',
		category: 'animals',
		image: require('../../assets/references/lines/octopus.png'),
		thumbnail: require('../../assets/references/lines/octopus-thumbnail.png')
	},
	{
		id: 'cylinder',
		category: 'forms',
		image: require('../../assets/references/studies/cylinder.jpg'),
		thumbnail: require('../../assets/references/studies/cylinder-thumbnail.jpg')
	},
	{
		id: 'oak',
		category: 'plants',
		image: require('../../assets/references/lines/oak.png'),
		thumbnail: require('../../assets/references/lines/oak-thumbnail.png')
	},
	{
		id: 'bob',
		category: 'faces',
		image: require('../../assets/references/lines/bob.png'),
		thumbnail: require('../../assets/references/lines/bob-thumbnail.png')
	},
	{
		id: 'agave',
		category: 'plants',
		image: require('../../assets/references/lines/agave.png'),
		thumbnail: require('../../assets/references/lines/agave-thumbnail.png')
	},
	{
		id: 'dodecahedron',
		category: 'forms',
		image: require('../../assets/references/studies/dodecahedron.jpg'),
		thumbnail: require('../../assets/references/studies/dodecahedron-thumbnail.jpg')
	}
]
