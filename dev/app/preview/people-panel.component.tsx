import { emailOf, samplePeople } from "../../server/sample/people";
import { Copyable } from "./copyable.component";

export function PeoplePanel() {
	return (
		<section>
			<h2>People at Harbour Works</h2>
			<ul>
				{Object.entries(samplePeople).map(([key, { name, about }]) => (
					<li key={key}>
						<div>
							<strong>{name}</strong>
							<small>{about}</small>
						</div>
						<Copyable text={emailOf(key)} />
					</li>
				))}
			</ul>
		</section>
	);
}
