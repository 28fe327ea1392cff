import { runSql } from "@purser/dev/server/database";
import { loadSample } from "@purser/dev/server/sample";
import { fetchTokens } from "@purser/dev/server/staff";

import { startTestServer } from "../support/test-server";
import { screenCaseQueries } from "./screen-cases";

const server = await startTestServer();
process.once("disconnect", () => server.close());
const { people } = await loadSample(server);

const tokensByPerson = {};
const personByMemberId = {};
for (const [person, { id, address }] of Object.entries(people)) {
	tokensByPerson[person] = await fetchTokens(server, address);
	personByMemberId[id] = person;
}

const casesByScreen = {};
for (const [screenName, query] of Object.entries(screenCaseQueries)) {
	const rows = await runSql(server.databaseUrl, query);
	casesByScreen[screenName] = rows.map(({ viewer, ...params }) => ({
		person: personByMemberId[viewer],
		params,
	}));
}

// The sign-ins above would count against the rate limit of the sign-in test.
await runSql(server.databaseUrl, "delete from budgets");
process.send({
	SAMPLE_API_URL: server.apiUrl,
	SAMPLE_TOKENS: JSON.stringify(tokensByPerson),
	SAMPLE_SCREEN_CASES: JSON.stringify(casesByScreen),
});
