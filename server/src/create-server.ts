import Fastify, { type FastifyInstance, type FastifyServerOptions, LogController } from "fastify";

import { authModule } from "./modules/auth";
import { homeModule } from "./modules/home";
import { peopleModule } from "./modules/people";
import { requestsModule } from "./modules/requests";
import { suppliesModule } from "./modules/supplies";
import { filesModule } from "./modules/files";
import { placesModule } from "./modules/places";
import { ratingsModule } from "./modules/ratings";
import { accountsModule } from "./modules/accounts";
import { inventoryModule } from "./modules/inventory";
import { tripsModule } from "./modules/trips";
import { commuteModule } from "./modules/commute";
import { carsModule } from "./modules/cars";
import { gateModule } from "./modules/gate";
import { repairsModule } from "./modules/repairs";
import { visitorsModule } from "./modules/visitors";
import { dormitoryModule } from "./modules/dormitory";
import { canteenModule } from "./modules/canteen";
import { announcementsModule } from "./modules/announcements";
import { notificationsModule } from "./modules/notifications";
import type { Clock, Messenger, System } from "./platform";
import { callTimeouts, createOwnerDb, createPool } from "./platform/database";
import { startHeartbeat } from "./platform/heartbeat";
import { serveModules } from "./platform/http/serve-modules";
import { createJobs, type Jobs, queuePoolConfig } from "./platform/jobs";
import { migrate } from "./platform/migrate";
import { runPipelinedTransaction } from "./platform/pipelined-transaction";
import { platformModule } from "./platform/platform-module";
import { createSecrets } from "./platform/secrets";
import { serializeError } from "./platform/serialize-error";

const modules = [
	platformModule,
	authModule,
	peopleModule,
	notificationsModule,
	homeModule,
	requestsModule,
	suppliesModule,
	filesModule,
	placesModule,
	ratingsModule,
	accountsModule,
	inventoryModule,
	tripsModule,
	commuteModule,
	carsModule,
	gateModule,
	repairsModule,
	visitorsModule,
	dormitoryModule,
	canteenModule,
	announcementsModule,
];

const callPoolSize = 16;

/** Everything through which the server touches the outside world. */
export interface ServerServices {
	databaseUrl: string;
	secretKey: string;
	clock: Clock;
	messenger: Messenger;
	logLevel: "info" | "warn" | "error";
	trustProxy?: FastifyServerOptions["trustProxy"];
}

export interface Server {
	http: FastifyInstance;
	system: System;
	jobs: Jobs;
	/** Finishes the calls and jobs in flight, then lets go of the database. */
	close: () => Promise<void>;
}

/** Migrates the database and builds the server. It neither listens nor works jobs until told to. */
export async function createServer(services: ServerServices): Promise<Server> {
	const { databaseUrl, secretKey, clock, messenger, logLevel, trustProxy } = services;
	const http = Fastify({
		logger: { level: logLevel, serializers: { err: serializeError } },
		logController: new LogController({ disableRequestLogging: true }),
		// A call that arrives on an open connection during shutdown is still served.
		return503OnClosing: false,
		trustProxy,
	});
	const logDatabaseError = (error: Error) => http.log.warn({ err: error });
	await migrate(databaseUrl, logDatabaseError);

	const heartbeat = startHeartbeat(databaseUrl, logDatabaseError);
	const stream = heartbeat.createSocket;
	// Separate pools, so that a burst of mail and a burst of calls don't starve each other.
	const callPool = createPool(databaseUrl, logDatabaseError, {
		stream,
		max: callPoolSize,
		// A new connection has to plan every statement again, so idle ones stay open for the next burst,
		// but close before a firewall would drop them silently.
		idleTimeoutMillis: 120_000,
		pipeline: true,
		...callTimeouts,
	});
	const queuePool = createPool(databaseUrl, logDatabaseError, { stream, ...queuePoolConfig });

	const ownerDb = createOwnerDb(callPool);
	const system: System = {
		ownerDb,
		runTransaction: (work) => runPipelinedTransaction(callPool, work),
		clock,
		messenger,
		modules,
		secrets: await createSecrets(secretKey),
	};
	await serveModules(http, system);
	const isBusy = () => callPool.totalCount - callPool.idleCount > callPoolSize / 4;
	const jobs = createJobs(system, queuePool, http.log, isBusy);

	async function close() {
		// A connection whose call is in flight would otherwise stay open for 72 s after its reply.
		http.server.keepAliveTimeout = 1;
		await Promise.all([http.close(), jobs.stop()]);
		await Promise.all([callPool.end(), queuePool.end()]);
		await heartbeat.stop();
	}
	return { http, system, jobs, close };
}
