import { Fragment } from 'react'

import type { FakeServices } from '../createFakeServices'
import { BILLING_OUTCOMES, DRIVE_STATES } from '../FakeSettingsStore'
import { CameraSection } from './CameraSection'
import { Checkbox, Range, Section, Select } from './controls'
import { SavedFilesSection } from './SavedFilesSection'
import { useSettingBinder } from './useSettingBinder'

const PERMISSIONS = [
	['camera', 'Camera'],
	['microphone', 'Microphone'],
	['photoLibrary', 'Photo library']
] as const
const PROMPT_ANSWERS = ['granted', 'denied', 'blocked'] as const

type Props = { services: FakeServices }

function BillingSection({ services }: Props) {
	const bindSetting = useSettingBinder(services.settings)
	const entitlement = bindSetting('storeEntitlement')
	return (
		<Section title="Billing">
			<Select
				label="Entitlement"
				options={['none', 'monthly', 'yearly']}
				value={entitlement.value.plan}
				onChange={plan => entitlement.onChange({ active: plan !== 'none', plan, trial: false })}
			/>
			<Select label="Outcome" options={BILLING_OUTCOMES} {...bindSetting('billingOutcome')} />
			<Select
				label="Delay if slow (ms)"
				options={[3000, 20_000]}
				{...bindSetting('billingDelayMs')}
			/>
			<Checkbox label="Eligible for a trial" {...bindSetting('trialEligible')} />
		</Section>
	)
}

function PermissionsSection({ services }: Props) {
	const bindSetting = useSettingBinder(services.settings)
	return (
		<Section title="Permissions">
			{PERMISSIONS.map(([kind, label]) => (
				<Fragment key={kind}>
					<Select
						label={label}
						options={['undetermined', ...PROMPT_ANSWERS]}
						{...bindSetting(`${kind}Permission`)}
					/>
					<Select
						label={`${label} prompt`}
						options={PROMPT_ANSWERS}
						{...bindSetting(`${kind}PromptAnswer`)}
					/>
				</Fragment>
			))}
		</Section>
	)
}

function StorageSection({ services }: Props) {
	const bindSetting = useSettingBinder(services.settings)
	return (
		<Section title="Storage">
			<Select label="Drive" options={DRIVE_STATES} {...bindSetting('driveState')} />
			<Select label="Free bytes" options={[32e9, 50e6, 0]} {...bindSetting('freeByteCount')} />
			<Checkbox
				label="Directory access ends at reload (iOS)"
				{...bindSetting('directoryAccessExpires')}
			/>
			<Checkbox label="Pickers cancel" {...bindSetting('pickerCancels')} />
			<Checkbox label="Photo library fails" {...bindSetting('photoLibraryFails')} />
		</Section>
	)
}

function PhoneSection({ services }: Props) {
	const bindSetting = useSettingBinder(services.settings)
	const { value: tilt, onChange: setTilt } = bindSetting('tilt')
	return (
		<Section title="Phone">
			<Checkbox label="Safe-area insets" {...bindSetting('hasSafeAreaInsets')} />
			<Checkbox label="Device image renderer" {...bindSetting('usesDeviceRenderer')} />
			<Checkbox
				label="Tilt sensor"
				value={tilt !== null}
				onChange={isAvailable => setTilt(isAvailable ? { pitchDeg: 0, rollDeg: 0 } : null)}
			/>
			{tilt && (
				<>
					<Range
						label="Pitch"
						limit={90}
						value={tilt.pitchDeg}
						onChange={pitchDeg => setTilt({ ...tilt, pitchDeg })}
					/>
					<Range
						label="Roll"
						limit={90}
						value={tilt.rollDeg}
						onChange={rollDeg => setTilt({ ...tilt, rollDeg })}
					/>
					<button onClick={() => services.tiltSensor.emitKnock()}>Knock the phone</button>
				</>
			)}
		</Section>
	)
}

/** The controls of the simulated phone, shown beside the app in a wide browser window. */
export function DevPanel({ services }: Props) {
	return (
		<>
			<BillingSection services={services} />
			<CameraSection settings={services.settings} />
			<PermissionsSection services={services} />
			<StorageSection services={services} />
			<PhoneSection services={services} />
			<SavedFilesSection savedFileLog={services.disk.savedFileLog} />
		</>
	)
}
