/** The list without the value if it had it, and with it if it hadn't. */
export const toggled = <Value>(list: readonly Value[], value: Value): Value[] =>
	list.includes(value) ? list.filter((each) => each !== value) : [...list, value];
