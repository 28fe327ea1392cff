export const notifications = {
	title: "Notifications",
	hint: "What you are told about",
	byMail: "Sent by email to {{address}}",
	bySms: "Sent by SMS to {{address}}",
	topics: {
		needsYou: { title: "Requests that need you", hint: "When it is your turn to act" },
		yourRequests: { title: "Your requests", hint: "When one is decided or ready" },
		lowStock: { title: "Low stock", hint: "When an item reaches its reorder level" },
		announcements: { title: "Announcements", hint: "When one is published for you" },
		commute: { title: "Commute", hint: "When a bus you booked is cancelled" },
		visitors: { title: "Visitors", hint: "When your visitor arrives" },
		money: { title: "Bills and your account", hint: "New bills, top-ups and refunds" },
	},
};
