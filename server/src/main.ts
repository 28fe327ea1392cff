import { createServer } from "./create-server";
import { createSmtpSender, webhookSmsSender } from "./platform/messenger";
import { parseOrExit, serverSettings } from "./platform/settings";

const shutdownTimeoutMs = 60_000;

const settings = parseOrExit(serverSettings, process.env);
const smtp = createSmtpSender(settings.SMTP_URL, settings.MAIL_FROM);

const server = await createServer({
	databaseUrl: settings.DATABASE_URL,
	secretKey: settings.SECRET_KEY,
	clock: () => new Date(),
	messenger: {
		sendMail: smtp.sendMail,
		sendSms: settings.SMS_WEBHOOK_URL ? webhookSmsSender(settings.SMS_WEBHOOK_URL) : undefined,
	},
	logLevel: "info",
	trustProxy: settings.TRUST_PROXY,
});

await server.jobs.start();
await server.http.listen({ host: settings.HOST, port: settings.PORT });

// The listeners stay, because npm forwards a signal that its process group has already received.
await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
server.http.log.info("Shutting down");
setTimeout(() => process.exit(1), shutdownTimeoutMs).unref();
await server.close();
smtp.close();
