import cors from "@fastify/cors";
import etag from "@fastify/etag";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import { maxUploadBytes } from "@purser/contract";
import type { FastifyInstance } from "fastify";
import {
	jsonSchemaTransform,
	serializerCompiler,
	validatorCompiler,
} from "fastify-type-provider-zod";
import helmet from "helmet";
import { z } from "zod";

import type { System } from "../context";
import { notFound, Refusal } from "../refusal";
import { registerRoute } from "./register-route";
import { toRefusal } from "./to-refusal";

declare module "fastify" {
	interface FastifyRequest {
		/** From a genuine, unexpired access token. The session itself may have ended. */
		sessionId: string | null;
	}
}

const floodCallsPerMinute = 12_000;

/** zod generates a faster parser for valid input, and explains invalid input as it otherwise would. */
const compileSchema = <Definition extends { schema: z.ZodType }>(definition: Definition) => ({
	...definition,
	schema: z.compile(definition.schema),
});

function answerErrors(app: FastifyInstance, { modules }: System) {
	const constraints = Object.fromEntries(
		modules.flatMap((module) => Object.entries(module.constraints ?? {})),
	);
	app.setNotFoundHandler(() => {
		throw notFound("address");
	});
	app.setErrorHandler((error, request, reply) => {
		const { status, code, message, fields } =
			toRefusal(error, constraints) ??
			new Refusal(500, "server_error", "Something went wrong on the server. Try again.");
		if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url });
		return reply.code(status).send({ code, message, fields });
	});
}

/** Serves the routes of every module. */
export async function serveModules(app: FastifyInstance, system: System): Promise<void> {
	app.setValidatorCompiler<z.ZodType>((route) => validatorCompiler(compileSchema(route)));
	app.setSerializerCompiler<z.ZodType>((route) => serializerCompiler(compileSchema(route)));
	answerErrors(app, system);

	app.decorateRequest("sessionId", null);
	app.addHook("onRequest", async (request) => {
		const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? "")?.[1];
		if (token) request.sessionId = await system.secrets.readAccessToken(token, system.clock());
	});

	// Not @fastify/helmet, which builds this middleware again for every call.
	const setSecurityHeaders = helmet();
	app.addHook("onRequest", (request, reply, done) => {
		setSecurityHeaders(request.raw, reply.raw, () => done());
	});
	// Callers prove themselves with a bearer token and never a cookie, so any origin may ask.
	await app.register(cors, {
		methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
		exposedHeaders: ["etag", "content-disposition"],
		maxAge: 7200,
	});
	await app.register(etag);
	await app.register(multipart, { limits: { fileSize: maxUploadBytes, files: 1, fields: 10 } });
	await app.register(rateLimit, {
		max: floodCallsPerMinute,
		timeWindow: "1 minute",
		// A whole office shares one IP address, so the session counts first.
		keyGenerator: (request) => request.sessionId ?? request.ip,
		errorResponseBuilder: () => new Refusal(429, "too_often", "Too many calls. Wait a minute."),
	});
	await app.register(swagger, {
		openapi: {
			openapi: "3.1.0",
			info: { title: "Purser API", version: "1" },
			components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
		},
		transform: jsonSchemaTransform,
	});

	app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
	for (const handler of system.modules.flatMap((module) => module.handlers)) {
		registerRoute(app, system, handler);
	}
}
