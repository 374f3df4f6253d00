import type { Finish } from './frameBand'

export const FINISHES = {
	oak: { material: 'wood', color: '#DDB27C', darkColor: '#A3703D', gloss: 0.15 },
	walnut: { material: 'wood', color: '#80563A', darkColor: '#351E12', gloss: 0.35 },
	maple: { material: 'wood', color: '#EBD5B0', darkColor: '#C6A272', gloss: 0.15 },
	teak: { material: 'wood', color: '#B57842', darkColor: '#683A1A', gloss: 0.3 },
	cherry: { material: 'wood', color: '#8E3F25', darkColor: '#47170D', gloss: 0.7 },
	ebony: { material: 'wood', color: '#2E2521', darkColor: '#120E0C', gloss: 0.6 },
	driftwood: { material: 'wood', color: '#BDB3A4', darkColor: '#4A4036', gloss: 0 },
	bamboo: { material: 'wood', color: '#E0BC74', darkColor: '#AD7B38', gloss: 0.5 },
	gold: { material: 'metal', color: '#DDB458', darkColor: '#54330E', gloss: 0.55 },
	antiqueGold: { material: 'metal', color: '#D4AF62', darkColor: '#3B230D', gloss: 0.5 },
	brass: { material: 'metal', color: '#D6B777', darkColor: '#66491F', gloss: 0.95 },
	silver: { material: 'metal', color: '#D2D2CF', darkColor: '#3C3B3A', gloss: 0.75 },
	black: { material: 'paint', color: '#222224', darkColor: '#0A0A0B', gloss: 0.4 },
	white: { material: 'paint', color: '#F1EFEA', darkColor: '#BDB8AE', gloss: 0.15 },
	sage: { material: 'paint', color: '#93A38A', darkColor: '#4F5C49', gloss: 0.2 },
	matCore: { material: 'paint', color: '#FAF7EE', darkColor: '#B5AE9F', gloss: 0 }
} satisfies Record<string, Finish>
