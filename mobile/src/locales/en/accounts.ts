export const accounts = {
	pay: {
		amount: "Pay {{amount}}",
		done: "Paid {{amount}}",
		from: "From your staff account. Balance: {{balance}}",
		failed: "Payment failed",
		unconfirmed: "Payment not confirmed",
		safeToRetry: "{{reason}} Retrying never pays twice.",
		tooLow:
			"Your balance is {{balance}} and this costs {{amount}}. Ask an administrator to top up your staff account by {{shortfall}} or more, then retry.",
	},
};
