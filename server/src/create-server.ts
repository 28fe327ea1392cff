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
import { createOwnerDb, createPool } from "./platform/database";
import { serveModules } from "./platform/http/serve-modules";
import { createJobs, type Jobs } from "./platform/jobs";
import { migrate } from "./platform/migrate";
import { platformModule } from "./platform/platform-module";
import { createSecrets } from "./platform/secrets";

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
		// PostgreSQL quotes the failing row in these fields, and rows hold what people wrote.
		logger: { level: logLevel, redact: { paths: ["err.detail", "err.where"], remove: true } },
		logController: new LogController({ disableRequestLogging: true }),
		trustProxy,
	});
	const pool = createPool(databaseUrl, (error) => http.log.warn(error.message));
	const ownerDb = createOwnerDb(pool);
	await migrate(pool, ownerDb);

	const system = { ownerDb, clock, messenger, modules, secrets: await createSecrets(secretKey) };
	await serveModules(http, system);
	const jobs = createJobs(system, pool, http.log);

	async function close() {
		await Promise.all([http.close(), jobs.stop()]);
		await pool.end();
	}
	return { http, system, jobs, close };
}
