import { expect, test } from "vitest";

import { sortPrompts } from "./sort-prompts";

const nowMs = Date.parse("2027-03-01T08:00:00Z");
const getSortedKeys = (...prompts) => sortPrompts(prompts, nowMs).map(({ key }) => key);

const todo = { key: "todo", priority: "high" };
const pickup = { key: "pickup", priority: "normal" };
const rating = { key: "rating", priority: "low" };
const createAppointment = (key, time) => ({
	key,
	priority: "normal",
	startsAt: `2027-03-01T${time}:00Z`,
});

test("prompts are sorted by priority", () => {
	expect(getSortedKeys(rating, pickup, todo)).toEqual(["todo", "pickup", "rating"]);
});

test("appointments within two hours come first, earliest first", () => {
	const [bus, car] = [createAppointment("bus", "10:00"), createAppointment("car", "07:55")];
	expect(getSortedKeys(todo, bus, car)).toEqual(["car", "bus", "todo"]);
});

test("a later appointment leads only its own priority", () => {
	const bus = createAppointment("bus", "10:01");
	expect(getSortedKeys(pickup, bus, todo)).toEqual(["todo", "bus", "pickup"]);
});
