import { paperColors } from "../../app/app-theme";

const { text, hint, line, primary, tint, waitingFill, onWaiting } = paperColors;

export const voucherStyle = `
	body { margin: 0; color: ${text}; overflow-wrap: anywhere;
		font: 10.5pt/1.45 "Open Sans", "Helvetica Neue", Roboto, Arial, sans-serif }
	b, small { display: block }
	small, th { color: ${hint}; font-size: 8.5pt }
	h1 { margin: 0; color: ${primary}; font-size: 18pt }
	h2 { margin: 18pt 0 4pt; color: ${primary}; font-size: 12pt; page-break-after: avoid }
	header { display: flex; align-items: flex-end; justify-content: space-between; gap: 18pt;
		padding-bottom: 12pt; border-bottom: 2pt solid ${primary} }
	header > :last-child { flex: none; text-align: right }
	.columns { display: flex; gap: 18pt; margin-top: 14pt }
	.columns > div { flex: 1 }
	.flag { margin: 0 0 4pt; padding: 6pt 8pt; background: ${waitingFill}; color: ${onWaiting};
		font-size: 9pt; white-space: pre-line }
	table { width: 100%; border-collapse: collapse }
	th, td { padding: 4pt 8pt; border-bottom: 0.75pt solid ${line}; text-align: left;
		vertical-align: top; white-space: nowrap }
	tr > :last-child { text-align: right; font-variant-numeric: tabular-nums }
	.wide { width: 60%; white-space: normal }
	.total td { background: ${tint}; font-size: 12pt; font-weight: bold }
	.allowance { margin-top: 8pt }
	footer { padding-top: 16pt }
	.signatures { margin: 0 0 12pt; padding-top: 40pt }
	.signatures > div { padding-top: 4pt; border-top: 0.75pt solid ${text} }
	tr, footer, figure { page-break-inside: avoid }
	.new-page { margin-top: 0; page-break-before: always }
	figure { display: inline-block; width: 48%; margin: 8pt 2% 0 0; vertical-align: top }
	img { max-width: 100%; max-height: 110mm; margin-top: 4pt; border: 0.75pt solid ${line} }
`;
