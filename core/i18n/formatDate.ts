import dayjs from 'dayjs'

import { commonText } from './commonText'

/** Formats `isoDate` relative to `nowMs`: "12 min ago", "Yesterday, 6:20 PM", "Jan 6, 11:05 AM". */
export function formatDate(isoDate: string, nowMs = Date.now()): string {
	const date = dayjs(isoDate)
	const now = dayjs(nowMs)
	const minuteCount = now.diff(date, 'minute')
	const time = date.format('h:mm A')

	if (minuteCount === 0) return commonText.dates.justNow
	if (minuteCount > 0 && minuteCount < 60) return commonText.dates.minutesAgo(minuteCount)
	if (date.isSame(now, 'day')) return commonText.dates.today(time)
	if (date.isSame(now.subtract(1, 'day'), 'day')) return commonText.dates.yesterday(time)
	return date.format(date.isSame(now, 'year') ? 'MMM D, h:mm A' : 'MMM D, YYYY')
}
