export const frameText = {
	oak: 'Oak',
	walnut: 'Walnut',
	gallery: 'Gallery',
	gilt: 'Gilt',
	floater: 'Floater',
	silver: 'Silver',
	linen: 'Linen',
	chalk: 'Chalk',
	ebony: 'Ebony',
	brass: 'Brass',
	rustic: 'Rustic',
	cherry: 'Cherry',
	bamboo: 'Bamboo',
	sage: 'Sage',
	salon: 'Salon'
}
