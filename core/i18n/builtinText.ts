export const builtinText = {
	categories: {
		forms: 'Forms',
		stillLife: 'Still life',
		animals: 'Animals',
		plants: 'Plants',
		faces: 'Faces'
	},
	names: {
		agave: 'Agave',
		amphora: 'Amphora',
		bob: 'Daydream',
		bottle: 'Cider apples',
		curls: 'Curls',
		cylinder: 'Ring and pillar',
		dodecahedron: 'Dodecahedron',
		eggs: 'Bowl of eggs',
		fox: 'Fox',
		hummingbird: 'Hummingbird',
		jug: 'Jug and lemons',
		monstera: 'Monstera',
		oak: 'Oak leaf',
		octopus: 'Octopus',
		olive: 'Olive branch',
		pears: 'Two pears',
		pumpkins: 'Pumpkins',
		solids: 'Three solids',
		sphere: 'Sphere',
		swan: 'Swan',
		teapot: 'Teapot',
		tiger: 'Tiger',
		topknot: 'Top knot',
		tousled: 'Tousled hair'
	},
	credits: [
		{
			title: 'Animals and plants',
			detail:
				'Icons made by Delapouite, Lorc and Caro Asercion (game-icons.net), changed to outlines. Licensed under CC BY 3.0 (creativecommons.org/licenses/by/3.0).'
		},
		{
			title: 'Faces',
			detail:
				'Lorelei by Lisa Wischofsky, dedicated to the public domain under CC0 1.0. Assembled with DiceBear by Florian Körner (MIT License).'
		},
		{
			title: 'Forms and still lifes',
			detail: 'Modeled and rendered for Underdraw.'
		}
	]
} as const
