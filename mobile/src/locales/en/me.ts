export const me = {
	title: "Me",
	profile: "Profile",
	links: "History and settings",
	organisation: "Organisation",
	department: "Department",
	noDepartment: "No department",
	email: "Email",
	phone: "Phone",
	signOut: "Sign out",
	signOutTitle: "Sign out of Purser?",
	signOutText: "Your drafts and saved lists will be removed from this phone.",
};
