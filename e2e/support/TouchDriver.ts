import type { CDPSession, Locator, Page } from '@playwright/test'

import { waitForDuration } from '../../core/async/delay'
import { interpolatePoints, type Point } from '../../core/geometry/point'
import { toRadians } from '../../core/geometry/scalar'
import type { Rect } from '../../core/geometry/size'
import { waitForFrames } from './waitForFrames'

const MOVE_STEP_COUNT = 8
const LONG_PRESS_DURATION_MS = 900
/** A finger that lifts while moving starts a fling, and Chromium then drops the next tap. */
const REST_DURATION_MS = 100

/** A point in the viewport, or the center of an element. */
type Target = Point | Locator
type PointsByFingerId = Record<number, Point>

type PinchOptions = {
	scale?: number
	/** Positive is clockwise. */
	rotationDeg?: number
	/** The initial distance of each finger from the center. */
	radius?: number
}

export async function getBounds(locator: Locator): Promise<Rect> {
	const bounds = await locator.boundingBox()
	if (!bounds) throw new Error(`${locator} is not visible`)
	return bounds
}

export async function getCenter(target: Target): Promise<Point> {
	if ('x' in target) return target
	const { x, y, width, height } = await getBounds(target)
	return { x: x + width / 2, y: y + height / 2 }
}

/** Sends real touch events through the DevTools protocol. */
export class TouchDriver {
	private readonly fingers = new Map<number, Point>()

	constructor(
		private readonly page: Page,
		private readonly session: CDPSession
	) {}

	async tap(target: Target): Promise<void> {
		const touchPoints = [await getCenter(target)]
		// Both events are queued at once, so that a slow frame cannot turn the tap into a long press.
		await Promise.all([
			this.session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints }),
			this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
		])
		await waitForFrames(this.page)
	}

	/** The second tap hits whatever the first one brought to that point. */
	async doubleTap(target: Locator): Promise<void> {
		await target.tap({ trial: true })
		const point = await getCenter(target)
		await Promise.all([this.tap(point), this.tap(point)])
	}

	async longPress(target: Target, durationMs = LONG_PRESS_DURATION_MS): Promise<void> {
		await this.pressFinger(0, target)
		// A timer in the page fires after the app's shorter long-press timer, however busy it is.
		await this.page.evaluate(
			delayMs => new Promise(resolve => setTimeout(resolve, delayMs)),
			durationMs
		)
		await this.liftFinger(0)
	}

	async drag(from: Target, to: Target): Promise<void> {
		await this.pressFinger(0, from)
		await this.moveFingers({ 0: await getCenter(to) })
		await this.liftFinger(0)
	}

	async dragBy(from: Target, offset: Point): Promise<void> {
		const start = await getCenter(from)
		await this.drag(start, { x: start.x + offset.x, y: start.y + offset.y })
	}

	/** Spreads and rotates two fingers about `target`. */
	async pinch(
		target: Target,
		{ scale = 1, rotationDeg = 0, radius = 50 }: PinchOptions
	): Promise<void> {
		const center = await getCenter(target)
		const getFingerPoint = (side: 1 | -1, progress: number) => {
			const distance = side * radius * (1 + (scale - 1) * progress)
			const angle = toRadians(rotationDeg * progress)
			return { x: center.x + distance * Math.cos(angle), y: center.y + distance * Math.sin(angle) }
		}
		await this.pressFinger(0, getFingerPoint(-1, 0))
		await this.pressFinger(1, getFingerPoint(1, 0))
		for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
			const progress = step / MOVE_STEP_COUNT
			await this.moveFingers({ 0: getFingerPoint(-1, progress), 1: getFingerPoint(1, progress) }, 1)
		}
		await this.liftFinger(1)
		await this.liftFinger(0)
	}

	async pressFinger(fingerId: number, target: Target): Promise<void> {
		this.fingers.set(fingerId, await getCenter(target))
		await this.dispatchEvent('touchStart', [...this.fingers.keys()])
	}

	/** Moves the fingers in `targets` together, in straight lines. Other fingers stay down. */
	async moveFingers(targets: PointsByFingerId, stepCount = MOVE_STEP_COUNT): Promise<void> {
		const moves = Object.entries(targets).map(([key, end]) => {
			const fingerId = Number(key)
			return { fingerId, start: this.getFingerPoint(fingerId), end }
		})
		for (let step = 1; step <= stepCount; step++) {
			for (const { fingerId, start, end } of moves) {
				this.fingers.set(fingerId, interpolatePoints(start, end, step / stepCount))
			}
			await this.dispatchEvent('touchMove', [...this.fingers.keys()])
		}
	}

	async liftFinger(fingerId: number): Promise<void> {
		await waitForDuration(REST_DURATION_MS)
		await this.dispatchEvent('touchEnd', [fingerId])
		this.fingers.delete(fingerId)
		await waitForFrames(this.page)
	}

	private getFingerPoint(fingerId: number): Point {
		const point = this.fingers.get(fingerId)
		if (!point) throw new Error(`The finger with fingerId=${fingerId} is not down`)
		return point
	}

	private async dispatchEvent(
		type: 'touchStart' | 'touchMove' | 'touchEnd',
		fingerIds: number[]
	): Promise<void> {
		const touchPoints = fingerIds.map(id => ({ ...this.getFingerPoint(id), id }))
		await this.session.send('Input.dispatchTouchEvent', { type, touchPoints })
	}
}
