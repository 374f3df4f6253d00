import type { Notice } from '../components/toast/notice'

export const paywallText = {
	title: 'Draw anything you see',
	subtitle: 'From the first line to the finished frame.',
	benefits: {
		trace: 'Trace any picture through the camera',
		study: 'Value studies, guides and key points',
		resume: 'Stop any time and realign later',
		scan: 'Scan and sign, with 15 frames'
	},
	plans: 'Plans',
	planNames: { monthly: 'Monthly', yearly: 'Yearly' },
	periods: { monthly: 'per\u00a0month', yearly: 'per\u00a0year' },
	trial: (dayCount: number) => (dayCount === 1 ? '1 day free' : `${dayCount} days free`),
	priceAfterTrial: (price: string) => `, then ${price}`,
	priceWithoutTrial: (price: string) => `${price}, starting today`,
	subscribe: 'Subscribe',
	renewalTerms:
		'Renews automatically unless you cancel in your store account at least 24 hours before the period ends.',
	restore: 'Restore purchases',
	terms: 'Terms',
	privacy: 'Privacy',
	loading: 'Contacting the store…',
	checking: 'Checking your subscription…',
	timedOut: 'The store hasn’t answered yet. You’ll see the result as soon as it does.',
	approvalPending: 'Your purchase is waiting for approval. Everything unlocks once it’s approved.',
	problems: {
		unreachable: {
			title: 'Can’t reach the store',
			message: 'Check your connection, then try again.'
		},
		unavailable: {
			title: 'The store isn’t available',
			message: 'Subscriptions can’t be bought on this device right now. Your saved work is kept.'
		},
		unconfirmed: {
			title: 'Confirm your subscription',
			message: 'Underdraw works offline for 3 days at a time. Go online, then try again.'
		}
	},
	goBack: 'Go back',
	card: {
		title: 'Subscription',
		active: 'Active',
		trial: 'Free trial',
		unconfirmed: 'Unconfirmed',
		inactive: 'Not subscribed',
		checking: 'Checking…',
		manage: 'Manage',
		manageLabel: 'Manage subscription in the store',
		seePlans: 'See plans'
	}
}

const { unreachable, unavailable } = paywallText.problems

export const purchaseNotices = {
	subscribed: { kind: 'success', title: 'You’re subscribed' },
	trialStarted: { kind: 'success', title: 'Your free trial has started' },
	cancelled: { kind: 'info', title: 'Purchase cancelled' },
	refused: {
		kind: 'error',
		title: 'The store declined the purchase',
		detail: 'Check the payment method and restrictions of your store account.'
	},
	restored: { kind: 'success', title: 'Subscription restored' },
	restoreCancelled: { kind: 'info', title: 'Restore cancelled' },
	nothingToRestore: {
		kind: 'info',
		title: 'Nothing to restore',
		detail: 'This store account has no active subscription. Try the one you subscribed with.'
	},
	unreachable: { kind: 'error', title: unreachable.title, detail: unreachable.message },
	unavailable: { kind: 'error', title: unavailable.title, detail: unavailable.message },
	pageNotOpened: {
		kind: 'error',
		title: 'Couldn’t open the store',
		detail: 'Look for Subscriptions in your store account.'
	}
} satisfies Record<string, Notice>
