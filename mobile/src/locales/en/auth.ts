export const auth = {
	appName: "Purser",
	tagline: "Workplace services in one place",
	address: {
		title: "Sign in",
		text: "We'll send you a six-digit code.",
		label: "Work email or phone",
		submit: "Send code",
	},
	code: {
		title: "Enter your code",
		text: "We sent it to {{address}}",
		label: "Sign-in code",
		submit: "Continue",
		resendIn: "Send again in 0:{{seconds}}",
		resend: "Send a new code",
		resent: "A new code is on its way",
		changeAddress: "Use another address",
	},
	join: {
		title: "Ask your administrator for an invite",
		text: "You're signed in as {{address}}. An invite code connects you to your organisation.",
		code: "Invite code",
		name: "Your full name",
		submit: "Join",
		signOut: "Sign out",
	},
};
