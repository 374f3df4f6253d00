import { SCENES, type FakeSettingsStore, type SheetPose } from '../FakeSettingsStore'
import { Checkbox, Range, Section, Select } from './controls'
import { useSettingBinder } from './useSettingBinder'

export function CameraSection({ settings }: { settings: FakeSettingsStore }) {
	const bindSetting = useSettingBinder(settings)
	const pose = bindSetting('sheetPose')
	const bindPose = (name: keyof SheetPose) => ({
		value: { scale: 1, ...pose.value }[name],
		onChange: (value: number) => pose.onChange({ ...pose.value, [name]: value })
	})

	function showImageFile(file: File | undefined) {
		if (!file) return
		const reader = new FileReader()
		reader.onload = () =>
			settings.updateSettings({ scene: 'imageFile', sceneImageUri: String(reader.result) })
		reader.readAsDataURL(file)
	}

	return (
		<Section title="Camera">
			<Select label="Scene" options={SCENES} {...bindSetting('scene')} />
			<label>
				Image file
				<input
					type="file"
					accept="image/*"
					onChange={event => showImageFile(event.target.files?.[0])}
				/>
			</label>
			<Range label="Sheet x" limit={200} {...bindPose('offsetX')} />
			<Range label="Sheet y" limit={200} {...bindPose('offsetY')} />
			<Range label="Sheet rotation" limit={90} {...bindPose('rotationDeg')} />
			<Select label="Sheet scale" options={[0.75, 1, 1.25, 1.5]} {...bindPose('scale')} />
			<Range label="Camera pitch" limit={45} {...bindPose('pitchDeg')} />
			<Select label="Photo long edge" options={[1600, 4000]} {...bindSetting('photoLongEdge')} />
			<Select
				label="Photo rotation"
				options={[0, 90, 180, 270]}
				{...bindSetting('photoRotationDeg')}
			/>
			<Checkbox label="Fails to start" {...bindSetting('cameraFailsToStart')} />
			<Checkbox label="Preview snapshot fails" {...bindSetting('snapshotFails')} />
		</Section>
	)
}
