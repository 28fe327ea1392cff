import { useState } from "react";

export function Copyable({ text }: { text: string }) {
	const [copied, setCopied] = useState(false);
	return (
		<button
			className="copyable"
			data-copied={copied}
			onClick={() => void navigator.clipboard.writeText(text).then(() => setCopied(true))}
			onBlur={() => setCopied(false)}
		>
			{text}
		</button>
	);
}
