import pg from "pg";

/** SQLSTATE classes and codes with which PostgreSQL refuses or ends a session. */
const unavailableStates = [
	"08", // connection_exception
	"25006", // read_only_sql_transaction, on a primary that has become a standby
	"25P03", // idle_in_transaction_session_timeout
	"53", // insufficient_resources
	"57", // operator_intervention
];

/** Whether `error` means that the connection was lost or refused, whatever the query was. */
export function isDatabaseUnavailable(error: unknown): boolean {
	if (error instanceof pg.DatabaseError) {
		const { severity, code } = error;
		return severity === "FATAL" || unavailableStates.some((state) => code?.startsWith(state));
	}
	// Node aggregates the errors of a host name that has several addresses.
	if (error instanceof AggregateError) return error.errors.every(isDatabaseUnavailable);
	// pg's own connection errors have neither a class nor a code.
	return (
		error instanceof Error &&
		("syscall" in error || /connection (terminated|error)|trying to connect/i.test(error.message))
	);
}

/** Whether `lock_timeout` (55P03) or `statement_timeout` (57014) cancelled the query. */
export const isDatabaseTimeout = ({ code }: pg.DatabaseError): boolean =>
	code === "55P03" || code === "57014";
