import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, type FieldProps, TextField, useField } from "../../components";
import { Viewfinder } from "../../components/scanner/viewfinder.component";

/** Typed, or read from the packaging with the camera. */
export function BarcodeField<Values extends FieldValues>(field: FieldProps<Values>) {
	const { t } = useTranslation("supplies");
	const { onChange } = useField(field);
	const [scanning, setScanning] = useState(false);
	return (
		<>
			<TextField {...field} autoCapitalize="none" autoCorrect={false} />
			{scanning && (
				<Viewfinder
					onSeen={(code) => {
						onChange(code);
						setScanning(false);
					}}
				/>
			)}
			<Button
				look="ghost"
				icon="barcode-scan"
				label={t(scanning ? "scan.stop" : "item.scanBarcode")}
				onPress={() => setScanning(!scanning)}
			/>
		</>
	);
}
