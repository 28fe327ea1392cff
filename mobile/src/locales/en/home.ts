export const home = {
	morning: "Good morning, {{name}}",
	afternoon: "Good afternoon, {{name}}",
	evening: "Good evening, {{name}}",
	allClear: "You're all caught up",
	allClearHint: "Nothing needs you right now",
	checking: "Checking what needs you",
	tapToRetry: "Tap to try again",
	showMore: "Show {{count}} more",
	showFewer: "Show fewer",
	services: "Services",
	work: "Your work",
	tileWithCount: "{{label}}, {{badgeText}} pending",
};
