import { commonText } from '../../i18n/commonText'
import { IconButton } from '../IconButton'

type Props = { torchOn: boolean; disabled?: boolean; onChange: (torchOn: boolean) => void }

export function TorchButton({ torchOn, disabled, onChange }: Props) {
	return (
		<IconButton
			role="switch"
			aria-checked={torchOn}
			disabled={disabled}
			icon="flashlight"
			label={commonText.torch}
			fill={torchOn ? 'accent' : 'panel'}
			onPress={() => onChange(!torchOn)}
		/>
	)
}
