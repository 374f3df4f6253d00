import { EntitlementStore } from '../../core/store/EntitlementStore'
import { FakeBilling } from '../billing.fake'
import { FakeSettingsStore, NO_ENTITLEMENT, type FakeSettings } from '../FakeSettingsStore'
import { FakeKeyValueStorage } from '../keyValueStorage.fake'

export const HOUR_MS = 60 * 60 * 1000

export function createSlowSettings(billingDelayMs: number): Partial<FakeSettings> {
	return { billingOutcome: 'slow', billingDelayMs }
}

/** A subscriber's first launch: the store has an entitlement and nothing is cached. */
export function createBillingFixture(overrides: Partial<FakeSettings> = {}) {
	const settings = new FakeSettingsStore(overrides)
	const services = {
		billing: new FakeBilling(settings),
		keyValueStorage: new FakeKeyValueStorage()
	}
	return { ...services, settings, entitlement: new EntitlementStore(services) }
}

export function createUnsubscribedFixture(overrides: Partial<FakeSettings> = {}) {
	return createBillingFixture({ storeEntitlement: NO_ENTITLEMENT, ...overrides })
}

/** Caches an active entitlement, then applies `changes` to the store. */
export async function createCachedFixture(changes: Partial<FakeSettings> = {}) {
	const fixture = createBillingFixture()
	await fixture.entitlement.refreshEntitlement()
	fixture.settings.updateSettings(changes)
	return fixture
}
