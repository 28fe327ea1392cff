import "./preview.css";

import { MailboxPanel } from "./mailbox-panel.component";
import { PeoplePanel } from "./people-panel.component";
import { PhonePanel } from "./phone-panel.component";

export function Preview() {
	return (
		<div className="preview">
			<iframe title="Purser at phone size" src={location.href} allow="camera; geolocation" />
			<aside>
				<h1>Purser preview</h1>
				<p>
					Copy someone&apos;s address into the app, then their code from the mailbox. Click either
					to copy it.
				</p>
				<MailboxPanel />
				<PhonePanel />
				<PeoplePanel />
			</aside>
		</div>
	);
}
