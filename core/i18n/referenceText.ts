export const referenceText = {
	title: 'Choose a reference',
	source: 'Source',
	tabs: { gallery: 'Gallery', file: 'Files', camera: 'Camera', builtin: 'Built-in' },
	sources: {
		gallery: {
			title: 'Trace one of your photos',
			message: 'Underdraw keeps its own copy on this phone.',
			action: 'Choose a photo'
		},
		file: {
			title: 'Open an image file',
			message: 'JPEG, PNG, HEIC and WebP all work.',
			action: 'Browse files'
		},
		camera: {
			title: 'Photograph your subject',
			message: 'Side light gives the clearest shapes.',
			action: 'Take a photo'
		}
	},
	category: 'Category',
	allCategories: 'All',
	recent: 'Recent',
	noRecent: 'Pictures you trace will appear here.',
	defaultName: (date: string) => `Drawing, ${date}`,
	importing: 'Preparing your picture…',
	importFailed: 'Couldn’t use this picture',
	remove: {
		label: (name: string) => `Remove ${name}`,
		title: (name: string) => `Remove “${name}”?`,
		message: 'It leaves your recent pictures. Drafts that use it keep working.',
		action: 'Remove'
	}
}
