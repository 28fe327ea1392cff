import { areas } from "@purser/mobile/src/app/areas";
import { en } from "@purser/mobile/src/locales/en";
import { tabsOf } from "@purser/mobile/src/navigation/tabs.navigator";
import { screen } from "@testing-library/react-native/pure";

import { launchApp, openDeepLink } from "./launch-app";

const casesByScreen = JSON.parse(process.env.SAMPLE_SCREEN_CASES);

const registeredScreens = [
	...tabsOf(areas),
	...areas.flatMap((area) =>
		Object.entries(area.screens).map(([name, entry]) => ({ name, ...entry })),
	),
];

function getCases({ name, path, component }) {
	const defaultCases = path.includes(":") ? [] : [{}];
	return (casesByScreen[name] ?? defaultCases).map(({ person = "alex", params }) => ({
		name,
		component,
		person,
		path: path.replace(/:(\w+)/g, (_, paramName) => params[paramName]),
	}));
}

test("every registered screen has a case in screen-cases.ts, or needs no parameters", () => {
	const uncoveredScreens = registeredScreens.filter((entry) => getCases(entry).length === 0);
	expect(uncoveredScreens.map(({ name }) => name)).toEqual([]);
});

const cases = registeredScreens.flatMap(getCases);

// One launch for each person, since a launch takes longer than most screens.
describe.each([...new Set(cases.map(({ person }) => person))])("as %s", (person) => {
	beforeAll(() => launchApp(person));
	afterEach(() => openDeepLink("me"));
	afterAll(() => screen.unmount());

	test.each(cases.filter((screenCase) => screenCase.person === person))(
		"$name renders from its deep link",
		async ({ path, component }) => {
			await openDeepLink(path);
			expect(screen.UNSAFE_queryAllByType(component).length).toBe(1);
			expect(screen.queryAllByText(en.common.couldNotLoad).length).toBe(0);
		},
	);
});
