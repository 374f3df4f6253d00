import type { ReactNode } from 'react'

type ControlProps<Value> = { label: string; value: Value; onChange: (value: Value) => void }

export function Section({ title, children }: { title: string; children: ReactNode }) {
	return (
		<section>
			<h2>{title}</h2>
			{children}
		</section>
	)
}

export function Checkbox({ label, value, onChange }: ControlProps<boolean>) {
	return (
		<label>
			{label}
			<input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />
		</label>
	)
}

type SelectProps<Value> = ControlProps<Value> & { options: readonly Value[] }

export function Select<Value extends string | number>(props: SelectProps<Value>) {
	const { label, value, options, onChange } = props
	return (
		<label>
			{label}
			<select value={value} onChange={event => onChange(options[event.target.selectedIndex])}>
				{options.map(option => (
					<option key={option} value={option}>
						{option.toLocaleString()}
					</option>
				))}
			</select>
		</label>
	)
}

/** A slider from `-limit` to `limit`. */
export function Range({ label, value, limit, onChange }: ControlProps<number> & { limit: number }) {
	return (
		<label>
			{label}: {value}
			<input
				type="range"
				min={-limit}
				max={limit}
				value={value}
				onChange={event => onChange(event.target.valueAsNumber)}
			/>
		</label>
	)
}
