import { actsAs, id, refusalBody, type Route } from "@purser/contract";
import type { FastifyInstance, FastifyRequest, FastifySchema } from "fastify";
import pLimit from "p-limit";
import { z } from "zod";

import type { Handler, MemberContext, OrgContext, System } from "../context";
import { inSession } from "../isolation";
import { forbidden, invalid, Refusal, signedOut } from "../refusal";
import { requireModule } from "../require-module";
import type { FileContent } from "./handler";
import { once, replayIfRepeated } from "./idempotency";

const successStatus = (route: Route) =>
	route.creates ? 201 : (route.response ?? route.download) ? 200 : 204;

function schemaOf(route: Route): FastifySchema {
	const ids = [...route.path.matchAll(/:(\w+)/g)].map(([, name = ""]) => [name, id] as const);
	return {
		summary: route.summary,
		tags: route.path.split("/").slice(1, 2),
		security: route.access === "public" ? [] : [{ bearer: [] }],
		...(ids.length > 0 && { params: route.params ?? z.object(Object.fromEntries(ids)) }),
		...(route.query && { querystring: route.query }),
		...(route.body && { body: route.body }),
		...(route.upload && { consumes: ["multipart/form-data"] }),
		response: {
			...(route.response && { [successStatus(route)]: route.response }),
			"4xx": refusalBody,
		},
	};
}

function admit(route: Route, context: MemberContext | null): asserts context is MemberContext {
	if (!context) throw new Refusal(403, "not_a_member", "Ask your administrator for an invite.");
	if (typeof route.access !== "string" && !actsAs(context.actor, ...route.access))
		throw forbidden();
	if (route.module) requireModule(context, route.module);
}

async function readUpload(request: FastifyRequest): Promise<FileContent | undefined> {
	const part = request.isMultipart() ? await request.file() : undefined;
	if (!part) return undefined;
	const bytes = await part.toBuffer();
	// `toBuffer` doesn't throw if the size limit falls exactly on a chunk boundary.
	if (part.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
	return { name: part.filename, type: part.mimetype, bytes };
}

/** An upload holds its connection while it is decoded, so a burst would take the whole pool. */
const limitUploadConcurrency = pLimit(4);

async function answer(system: System, { route, run }: Handler, request: FastifyRequest) {
	// Read before the transaction opens, so that a slow upload holds no database connection.
	const file = route.upload && (await readUpload(request));
	// Input is judged after access, so that outsiders learn nothing from it.
	const runWith = async (context: object) => {
		if (request.validationError) throw request.validationError;
		if (route.upload && !file) throw invalid({ file: "Choose a file." });
		const { params, query, body } = request;
		return run({ params, query, body, file, ...context } as never);
	};

	if (route.access === "public") return runWith({ system, ip: request.ip });
	if (!request.sessionId) throw signedOut();

	if (route.access === "account") {
		const caller = await inSession(system, request.sessionId, (account, context) => ({
			account,
			membership: context && { orgId: context.org.id, memberId: context.actor.id },
		}));
		const claim = { accountId: caller.account.id, request, file };
		return runWith({
			system,
			...caller,
			once: (context: OrgContext, work: () => Promise<unknown>) => once(context, claim, work),
		});
	}

	const { sessionId } = request;
	const runAsMember = () =>
		inSession(system, sessionId, (account, context) => {
			admit(route, context);
			return once(context, { accountId: account.id, request, file }, () => runWith(context));
		});
	return file ? limitUploadConcurrency(runAsMember) : runAsMember();
}

export function registerRoute(app: FastifyInstance, system: System, handler: Handler): void {
	const { route } = handler;
	app.route({
		method: route.method,
		url: route.path,
		schema: schemaOf(route),
		attachValidation: true,
		// Strangers are turned away before their body is read.
		preParsing(request, _reply, _payload, done) {
			done(route.access === "public" || request.sessionId ? null : signedOut());
		},
		preValidation(request, _reply, done) {
			if (route.body) request.body ??= {};
			done();
		},
		async handler(request, reply) {
			const result = await answer(system, handler, request).catch((error: unknown) =>
				replayIfRepeated(system, error),
			);
			reply.code(successStatus(route)).header("cache-control", "no-store");
			if (!route.download) return reply.send(route.response && result);
			const { name, type, bytes } = result as FileContent;
			return reply
				.type(type)
				.header("content-disposition", `attachment; filename="${encodeURIComponent(name)}"`)
				.send(bytes);
		},
	});
}
