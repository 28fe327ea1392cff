.preview {
	display: flex;
	justify-content: center;
	gap: 40px;
	box-sizing: border-box;
	width: 100%;
	height: 100vh;
	padding: 20px;
	background: #dde3ee;
	color: #222b45;
	font:
		15px/1.4 system-ui,
		sans-serif;
}
.preview iframe {
	flex: none;
	width: 390px;
	height: 100%;
	max-height: 844px;
	border: 0;
	border-radius: 24px;
	background: white;
	box-shadow: 0 12px 40px #1c2c7b33;
}
.preview aside {
	width: 460px;
	overflow-y: auto;
}
.preview h1 {
	margin: 0;
	color: #1c2c7b;
	font-size: 24px;
}
.preview h2 {
	margin: 20px 0 8px;
	font-size: 15px;
}
.preview p {
	margin: 4px 0;
}
.preview ul {
	margin: 0;
	padding: 0 14px;
	border-radius: 10px;
	background: white;
	list-style: none;
}
.preview .mailbox {
	max-height: 200px;
	overflow-y: auto;
}
.preview li {
	display: flex;
	align-items: center;
	justify-content: space-between;
	gap: 12px;
	padding: 8px 0;
}
.preview li + li {
	border-top: 1px solid #e4e9f2;
}
.preview small {
	display: block;
	color: #5b6785;
}
.preview button {
	flex: none;
	padding: 6px 12px;
	border: 0;
	border-radius: 99px;
	background: #e8ecfb;
	color: #1c2c7b;
	font: inherit;
	font-weight: 600;
	cursor: pointer;
}
.preview .copyable[data-copied="true"]::after {
	content: " ✓";
}
.preview .controls {
	display: grid;
	grid-template-columns: repeat(3, 1fr);
	gap: 8px 12px;
	padding: 10px 14px 14px;
	border-radius: 10px;
	background: white;
}
.preview select {
	width: 100%;
	padding: 4px;
	border: 1px solid #8490ab;
	border-radius: 8px;
	background: white;
	color: inherit;
	font: inherit;
}
