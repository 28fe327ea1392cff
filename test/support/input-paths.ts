/** The path and value of everything nested in `value`, parents before their children. */
export const listFields = (value, parentPath = []) =>
	value && typeof value === "object"
		? Object.entries(value).flatMap(([key, child]) => [
				{ path: [...parentPath, key], value: child },
				...listFields(child, [...parentPath, key]),
			])
		: [];

/** A copy of `target` with `value` at the path. */
export function replaceField(target, [key, ...childPath], value) {
	const copy = Array.isArray(target) ? [...target] : { ...target };
	copy[key] = childPath.length > 0 ? replaceField(target[key], childPath, value) : value;
	return copy;
}
