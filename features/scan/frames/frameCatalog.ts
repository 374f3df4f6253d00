import { frameText } from '../../../core/i18n/frameText'
import type { Band, MatBand, MouldingBand } from './frameBand'
import { FINISHES } from './frameFinishes'

export type Frame = {
	id: string
	name: string
	hasLogo: boolean
	/** Ordered from the outer edge to the artwork. */
	bands: readonly Band[]
}

function createMoulding(
	width: number,
	profile: MouldingBand['profile'],
	finishName: keyof typeof FINISHES,
	options: Pick<MouldingBand, 'ornament' | 'elevation'> = {}
): Band {
	return { kind: 'moulding', width, profile, finish: FINISHES[finishName], ...options }
}

function createMat(
	width: number,
	texture: MatBand['texture'],
	color: string,
	options: Pick<MatBand, 'bottomWeight'> = {}
): Band {
	return { kind: 'mat', width, texture, color, ...options }
}

function createFrame(id: keyof typeof frameText, logo: 'logo' | 'noLogo', bands: Band[]): Frame {
	return { id, name: frameText[id], hasLogo: logo === 'logo', bands }
}

const MAT_BEVEL = createMoulding(0.007, 'bevel', 'matCore', { elevation: 0.002 })
const DEEP_MAT_BEVEL = createMoulding(0.012, 'bevel', 'matCore', { elevation: 0.004 })

export const FRAMES: readonly Frame[] = [
	createFrame('oak', 'noLogo', [
		createMoulding(0.058, 'flat', 'oak'),
		createMoulding(0.014, 'bevel', 'oak', { elevation: 0.02 }),
		createMat(0.1, 'paper', '#F6F3EB'),
		MAT_BEVEL
	]),
	createFrame('walnut', 'logo', [
		createMoulding(0.03, 'cushion', 'walnut', { elevation: 0.005 }),
		createMoulding(0.04, 'cove', 'walnut'),
		createMoulding(0.012, 'round', 'walnut', { elevation: 0.018 }),
		createMat(0.09, 'paper', '#F1E8D5'),
		MAT_BEVEL,
		createMat(0.014, 'paper', '#A88B66'),
		MAT_BEVEL
	]),
	createFrame('gallery', 'noLogo', [
		createMoulding(0.04, 'flat', 'black', { elevation: 0.024 }),
		createMat(0.135, 'paper', '#F6F6F3', { bottomWeight: 0.035 }),
		DEEP_MAT_BEVEL
	]),
	createFrame('gilt', 'logo', [
		createMoulding(0.024, 'round', 'gold', { elevation: 0.006 }),
		createMoulding(0.044, 'cove', 'gold'),
		createMoulding(0.016, 'round', 'gold', { ornament: 'beads' }),
		createMoulding(0.009, 'slope', 'gold', { elevation: 0.018 }),
		createMat(0.085, 'paper', '#26333B'),
		createMoulding(0.011, 'round', 'gold')
	]),
	createFrame('floater', 'noLogo', [
		createMoulding(0.03, 'flat', 'maple', { elevation: 0.03 }),
		createMat(0.022, 'paper', '#3D3329'),
		createMoulding(0.005, 'round', 'black')
	]),
	createFrame('silver', 'logo', [
		createMoulding(0.012, 'round', 'silver', { elevation: 0.003 }),
		createMoulding(0.04, 'ogee', 'silver'),
		createMoulding(0.01, 'round', 'silver', { elevation: 0.016 }),
		createMat(0.09, 'paper', '#DCDCDA'),
		MAT_BEVEL,
		createMat(0.015, 'paper', '#47484B'),
		MAT_BEVEL
	]),
	createFrame('linen', 'logo', [
		createMoulding(0.018, 'flat', 'teak'),
		createMoulding(0.036, 'slope', 'teak', { elevation: 0.016 }),
		createMat(0.082, 'linen', '#E0D4BC'),
		createMoulding(0.011, 'cushion', 'teak')
	]),
	createFrame('chalk', 'noLogo', [
		createMoulding(0.052, 'flat', 'white', { elevation: 0.036 }),
		createMat(0.09, 'paper', '#F5F3EE'),
		DEEP_MAT_BEVEL,
		createMat(0.022, 'paper', '#F5F3EE'),
		MAT_BEVEL
	]),
	createFrame('ebony', 'logo', [
		createMoulding(0.016, 'round', 'ebony'),
		createMoulding(0.024, 'cushion', 'ebony', { ornament: 'ripple', elevation: 0.01 }),
		createMoulding(0.072, 'ogee', 'ebony'),
		createMoulding(0.018, 'cushion', 'ebony', { ornament: 'ripple', elevation: 0.004 }),
		createMoulding(0.013, 'cove', 'gold')
	]),
	createFrame('brass', 'logo', [
		createMoulding(0.018, 'cushion', 'brass', { elevation: 0.016 }),
		createMat(0.125, 'paper', '#EBD3C8', { bottomWeight: 0.05 }),
		MAT_BEVEL
	]),
	createFrame('rustic', 'logo', [
		createMoulding(0.024, 'flat', 'driftwood', { elevation: 0.016 }),
		createMoulding(0.1, 'flat', 'driftwood', { elevation: 0.006 }),
		createMoulding(0.014, 'slope', 'white')
	]),
	createFrame('cherry', 'logo', [
		createMoulding(0.058, 'round', 'cherry'),
		createMoulding(0.013, 'round', 'gold', { ornament: 'rope', elevation: 0.018 }),
		createMat(0.088, 'paper', '#2F4739'),
		MAT_BEVEL,
		createMat(0.014, 'paper', '#E6D9BA'),
		MAT_BEVEL
	]),
	createFrame('bamboo', 'logo', [
		createMoulding(0.038, 'round', 'bamboo', { ornament: 'bamboo', elevation: 0.005 }),
		createMoulding(0.018, 'round', 'bamboo', { ornament: 'bamboo', elevation: 0.016 }),
		createMat(0.095, 'linen', '#F0EADA'),
		MAT_BEVEL,
		createMat(0.009, 'paper', '#9C3524')
	]),
	createFrame('sage', 'logo', [
		createMoulding(0.02, 'cushion', 'sage', { elevation: 0.005 }),
		createMoulding(0.012, 'round', 'sage'),
		createMoulding(0.012, 'round', 'sage'),
		createMoulding(0.012, 'round', 'sage'),
		createMoulding(0.02, 'cushion', 'sage', { elevation: 0.018 }),
		createMat(0.095, 'paper', '#F5EFE0'),
		MAT_BEVEL
	]),
	createFrame('salon', 'noLogo', [
		createMoulding(0.016, 'round', 'antiqueGold', { ornament: 'rope' }),
		createMoulding(0.054, 'cushion', 'antiqueGold', { ornament: 'leaves' }),
		createMoulding(0.01, 'round', 'antiqueGold', { elevation: 0.012 }),
		createMoulding(0.056, 'cove', 'antiqueGold'),
		createMoulding(0.018, 'round', 'antiqueGold', { ornament: 'beads', elevation: 0.005 }),
		createMoulding(0.022, 'ogee', 'antiqueGold')
	])
]
