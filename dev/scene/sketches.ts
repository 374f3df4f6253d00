import { toRadians } from '../../core/geometry/scalar'
import type { SketchShape } from './drawSketch'

/** From the highlight through the core shadow to the reflected light. */
const ROUND_FORM_TONES = [0, 0.02, 0.16, 0.46, 0.8, 0.42]

function createRoundForm(path: string, x: number, y: number, radius: number): SketchShape {
	return { path, shading: { x, y, radius, tones: ROUND_FORM_TONES, anglesDeg: [-58, -28] } }
}

function createShadow(path: string, x: number, y: number, radius: number): SketchShape {
	const shading = { x, y, radius, tones: [1, 0.85, 0.4, 0], anglesDeg: [-3, -14] }
	return { path, shading, outlineOpacity: 0 }
}

function createDarkForm(path: string, x: number, y: number, radius: number): SketchShape {
	return { path, shading: { x, y, radius, tones: [0.95, 0.6, 0.2], anglesDeg: [-60, 35] } }
}

/** Returns the blade and the midrib of a leaf that grows from (`x`, `y`). */
function createLeaf(x: number, y: number, angleDeg: number, length: number): SketchShape[] {
	const axisX = length * Math.cos(toRadians(angleDeg))
	const axisY = length * Math.sin(toRadians(angleDeg))
	const formatPoint = (along: number, across: number) =>
		`${x + along * axisX - across * axisY} ${y + along * axisY + across * axisX}`
	const [base, tip] = [formatPoint(0, 0), formatPoint(1, 0.04)]
	const firstEdge = `C${formatPoint(0.2, -0.24)} ${formatPoint(0.65, -0.2)} ${tip}`
	const secondEdge = `C${formatPoint(0.7, 0.16)} ${formatPoint(0.25, 0.22)} ${base}`
	return [
		{
			path: `M${base} ${firstEdge} ${secondEdge}`,
			shading: { x, y, radius: length, tones: [0.9, 0.5, 0.08], anglesDeg: [angleDeg + 40] }
		},
		{ path: `M${base} Q${formatPoint(0.5, -0.04)} ${tip}`, outlineOpacity: 0.5 }
	]
}

const TABLE_EDGE = 'M38 468 Q120 465 200 467 M300 466 Q370 464 434 467'
const JUG_SHADOW = 'M190 532 C260 548 420 530 430 500 C420 478 320 478 250 486 Z'
const JUG_HANDLE =
	'M272 312 C330 282 372 322 358 372 C350 402 330 420 308 434 L302 414 C326 400 340 380 342 358 C344 322 312 308 270 334 Z'
const JUG_BODY =
	'M158 284 C182 304 192 326 184 348 C172 374 138 398 138 444 C138 484 160 510 176 522 C200 536 254 536 278 522 C296 508 316 482 316 444 C316 398 284 374 272 348 C265 328 272 306 282 288 Z'
const JUG_MOUTH = 'M158 284 C176 272 262 270 282 288 C268 303 206 304 184 293 Q170 286 158 284 Z'
const JUG_BANDS = 'M182 352 Q228 370 274 352 M176 362 Q228 382 280 362 M166 512 Q228 536 288 512'
const BRANCHES =
	'M224 298 C222 230 236 170 262 104 M216 298 C200 240 168 196 120 160 M234 298 C252 250 290 214 338 192'
const PEAR_SHADOW = 'M96 584 C140 600 236 588 244 566 C230 548 170 548 130 554 Z'
const PEAR =
	'M116 448 C98 448 96 470 90 490 C84 508 62 520 62 548 C62 576 88 590 116 588 C146 590 170 572 168 544 C166 518 146 508 140 488 C135 468 134 448 116 448 Z'
const APPLE_SHADOW = 'M298 598 C340 612 432 600 440 578 C426 560 370 560 330 566 Z'
const APPLE =
	'M318 512 C296 496 264 512 264 548 C264 580 290 606 316 600 C344 606 370 580 370 546 C370 512 342 496 318 512 Z'
const FRUIT_STEMS =
	'M115 454 Q114 436 124 422 L128 425 Q118 438 118 454 M317 524 Q317 504 326 492 L329 495 Q320 506 319 524 M302 521 Q318 532 335 520'

export const STILL_LIFE_SKETCH: SketchShape[] = [
	{ path: TABLE_EDGE, outlineOpacity: 0.4 },
	createShadow(JUG_SHADOW, 262, 516, 165),
	createDarkForm(JUG_HANDLE, 320, 420, 140),
	createRoundForm(JUG_BODY, 178, 418, 150),
	createDarkForm(JUG_MOUTH, 190, 286, 100),
	{ path: JUG_BANDS, outlineOpacity: 0.55 },
	{ path: BRANCHES },
	...createLeaf(262, 104, -62, 58),
	...createLeaf(252, 131, -138, 56),
	...createLeaf(245, 152, -18, 62),
	...createLeaf(234, 190, -128, 58),
	...createLeaf(228, 220, -38, 54),
	...createLeaf(120, 160, -146, 60),
	...createLeaf(143, 179, -88, 56),
	...createLeaf(160, 196, 172, 64),
	...createLeaf(193, 242, 164, 62),
	...createLeaf(338, 192, -28, 62),
	...createLeaf(310, 207, 22, 60),
	...createLeaf(270, 239, 12, 54),
	createShadow(PEAR_SHADOW, 136, 580, 108),
	createRoundForm(PEAR, 88, 520, 90),
	createShadow(APPLE_SHADOW, 336, 592, 104),
	createRoundForm(APPLE, 294, 534, 86),
	{ path: FRUIT_STEMS }
]

const CLOUDS =
	'M52 150 C48 126 78 116 92 128 C100 98 150 100 154 130 C176 120 198 138 188 152 Q120 158 52 150 M340 240 C344 218 370 216 378 228 C392 210 426 222 424 242 Q380 247 340 240'
const GULLS = 'M96 240 Q110 226 122 242 Q134 224 150 234 M150 282 Q160 272 168 284 Q178 270 190 278'
const SEA =
	'M34 432 H436 M46 486 q14 -9 28 0 t28 0 t28 0 M60 530 q14 -9 28 0 t28 0 M44 590 q16 -10 32 0 t32 0 t32 0 M210 612 q16 -10 32 0 t32 0 t32 0 t32 0'
const ROCKS =
	'M150 560 L178 506 L212 492 L232 456 L338 450 L366 484 L398 498 L428 566 Q290 590 150 560 Z'
const ROCK_CRACKS = 'M212 492 L240 520 L232 566 M300 476 L318 522 L356 540 M366 484 L360 516'

export const LIGHTHOUSE_SKETCH: SketchShape[] = [
	{ path: CLOUDS, outlineOpacity: 0.5 },
	{ path: GULLS },
	{ path: SEA, outlineOpacity: 0.6 },
	createRoundForm(ROCKS, 220, 470, 230),
	{ path: ROCK_CRACKS },
	{
		path: 'M260 190 H308 L330 462 Q284 476 240 462 Z',
		shading: { x: 330, y: 330, radius: 150, tones: [0.4, 0.05, 0], anglesDeg: [84] }
	},
	createDarkForm('M256 246 Q284 254 312 246 L316 294 Q284 304 252 294 Z', 316, 272, 72),
	createDarkForm('M248 352 Q284 362 321 352 L325 402 Q284 414 244 402 Z', 324, 380, 88),
	createDarkForm('M258 136 Q268 108 284 100 Q300 108 310 136 Z', 304, 130, 52),
	{ path: 'M266 136 V172 M284 136 V172 M302 136 V172 M248 172 H320 V190 H248 Z M284 100 V84' },
	createRoundForm('M104 330 Q140 372 142 414 H104 Z M98 346 V414 H62 Z', 80, 370, 90),
	createDarkForm('M54 422 H152 Q144 444 128 446 H74 Q60 440 54 422 Z', 120, 440, 76)
]
