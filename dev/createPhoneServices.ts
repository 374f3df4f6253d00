import { registerDevMenuItems } from 'expo-dev-client'
import { createMMKV } from 'react-native-mmkv'

import { createDeviceServices } from '../core/services/device/createDeviceServices'
import type { Services } from '../core/services/services'
import { FakeBilling } from './billing.fake'
import { BILLING_OUTCOMES, FakeSettingsStore, NO_ENTITLEMENT } from './FakeSettingsStore'

const ENTITLEMENT_KEY = 'storeEntitlement'

/** Returns the device services with the fake billing, which the developer menu controls. */
export function createPhoneServices(): Services {
	const storage = createMMKV({ id: 'fake-billing' })
	const storedText = storage.getString(ENTITLEMENT_KEY)
	const settings = new FakeSettingsStore({
		storeEntitlement: storedText ? JSON.parse(storedText) : NO_ENTITLEMENT
	})
	settings.subscribe(() =>
		storage.set(ENTITLEMENT_KEY, JSON.stringify(settings.getSnapshot().storeEntitlement))
	)

	void registerDevMenuItems([
		...BILLING_OUTCOMES.map(billingOutcome => ({
			name: `Billing: ${billingOutcome}`,
			callback: () => settings.updateSettings({ billingOutcome })
		})),
		{
			name: 'Billing: end the subscription',
			callback: () => settings.updateSettings({ storeEntitlement: NO_ENTITLEMENT })
		}
	])

	return { ...createDeviceServices(), billing: new FakeBilling(settings) }
}
