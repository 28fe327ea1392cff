import { createServer } from "./create-server";
import { smtpSender, webhookSmsSender } from "./platform/messenger";
import { parseOrExit, serverSettings } from "./platform/settings";

const settings = parseOrExit(serverSettings, process.env);

const server = await createServer({
	databaseUrl: settings.DATABASE_URL,
	secretKey: settings.SECRET_KEY,
	clock: () => new Date(),
	messenger: {
		sendMail: smtpSender(settings.SMTP_URL, settings.MAIL_FROM),
		sendSms: settings.SMS_WEBHOOK_URL ? webhookSmsSender(settings.SMS_WEBHOOK_URL) : undefined,
	},
	logLevel: "info",
	trustProxy: settings.TRUST_PROXY,
});

await server.jobs.start();
await server.http.listen({ host: settings.HOST, port: settings.PORT });

for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.close());
