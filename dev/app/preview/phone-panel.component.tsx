import { useEffect, useState } from "react";

import { type PhoneControls, readControls, writeControls } from "../browser/phone-controls";

type Choices = {
	[Name in keyof PhoneControls]: [label: string, Record<string, PhoneControls[Name]>];
};

const choices: Choices = {
	source: ["Next trip follows", { "Sample route": "sampleRoute", "This browser": "browser" }],
	kmh: ["Speed", { "180 km/h": 180, "50 km/h": 50, Parked: 0 }],
	signal: ["Signal", { Good: "good", Weak: "weak", None: "none" }],
	access: [
		"Location permission",
		{
			Always: "granted",
			"While in use": "foregroundOnly",
			Approximate: "approximate",
			Denied: "denied",
			"Location off": "servicesOff",
		},
	],
	network: ["Network", { Online: "online", "Airplane mode": "offline" }],
};

/** Drives the sample route into the real recorder, and takes the network or the permission away. */
export function PhonePanel() {
	const [controls, setControls] = useState(() => readControls({ source: "sampleRoute" }));
	useEffect(() => writeControls(controls), [controls]);

	return (
		<section>
			<h2>The phone on a trip</h2>
			<div className="controls">
				{(Object.keys(choices) as (keyof PhoneControls)[]).map((name) => {
					const [label, values] = choices[name];
					const texts = Object.keys(values);
					return (
						<label key={name}>
							<small>{label}</small>
							<select
								value={texts.find((text) => values[text] === controls[name])}
								onChange={({ target }) =>
									setControls({ ...controls, [name]: values[target.value] })
								}
							>
								{texts.map((text) => (
									<option key={text}>{text}</option>
								))}
							</select>
						</label>
					);
				})}
			</div>
		</section>
	);
}
