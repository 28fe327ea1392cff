import { useEffect, useState } from "react";

import type { Message } from "../../server/mailbox";
import { apiUrl } from "../api-url";
import { Copyable } from "./copyable.component";

export function MailboxPanel() {
	const [messages, setMessages] = useState<Message[] | "unreachable">([]);
	useEffect(() => {
		const timer = setInterval(() => {
			fetch(`${apiUrl}/dev/mailbox`)
				.then((response) => response.json())
				.then(setMessages, () => setMessages("unreachable"));
		}, 1000);
		return () => clearInterval(timer);
	}, []);

	return (
		<section>
			<h2>Mailbox</h2>
			<ul className="mailbox" aria-label="Mailbox">
				{messages === "unreachable" ? (
					<li>The dev server at {apiUrl} doesn&apos;t answer.</li>
				) : messages.length === 0 ? (
					<li>Mail and SMS from the server appear here.</li>
				) : (
					messages.map(({ id, to, subject, text, code }) => (
						<li key={id}>
							<div>
								<strong>{subject ?? "SMS"}</strong>
								<small>To {to}</small>
								{!code && <small>{text}</small>}
							</div>
							{code && <Copyable text={code} />}
						</li>
					))
				)}
			</ul>
		</section>
	);
}
