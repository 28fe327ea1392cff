import { photoId } from "@purser/contract";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Linking, StyleSheet, View } from "react-native";

import { useColors } from "../../app/app-theme";
import { Icon } from "../basics/icon.component";
import { Text } from "../basics/text.component";
import { Touchable } from "../basics/touchable.component";
import { failureText } from "../feedback/failure-text";
import { Notice } from "../feedback/notice.component";
import { FieldFrame } from "../forms/field-frame.component";
import { type FieldProps, useField } from "../forms/use-route-form";
import { PhotoBadge, PhotoStrip, RemovePhotoButton } from "./photo-strip.component";
import { PhotoTile } from "./thumbnail.component";
import { usePhotoUploads } from "./use-photo-uploads";

const sources = [
	{ source: "camera", icon: "camera-outline" },
	{ source: "library", icon: "image-multiple-outline" },
] as const;

const asList = (value: unknown) => [value || []].flat() as string[];
const isStored = (photo: string) => photoId.safeParse(photo).success;

interface PhotoFieldProps<Values extends FieldValues> extends FieldProps<Values> {
	/** With it, the value is a list of up to so many ids. Without it, one id or null. */
	most?: number;
}

/** Photos from the camera or the library. */
export function PhotoField<Values extends FieldValues>(props: PhotoFieldProps<Values>) {
	const { form, name, label, hint, most } = props;
	const { t } = useTranslation("files");
	const { value, onChange, error } = useField(props);
	const spinner = <ActivityIndicator color={useColors().primary} aria-hidden />;
	const write = (photos: string[]) => onChange(most ? photos : (photos[0] ?? null));
	const { add, upload, failures, picker } = usePhotoUploads({
		read: () => asList(form.fields.getValues(name)),
		write,
	});

	const photos = asList(value);
	const stored = photos.filter(isStored);
	const onPhone = photos.filter((photo) => !isStored(photo));
	const room = (most ?? 1) - photos.length;
	const remove = (unwanted: string) => write(photos.filter((photo) => photo !== unwanted));
	const failure = onPhone.map((uri) => failures[uri]).find(Boolean);
	const problem = failure
		? t("uploadFailed", { reason: failureText(failure) })
		: picker === "failed" && t("pickFailed");

	return (
		<FieldFrame label={label} hint={hint} error={problem || error}>
			<View role="group" aria-label={label} style={styles.content}>
				<PhotoStrip ids={stored} onRemove={remove}>
					{onPhone.map((uri, index) => (
						<View key={uri}>
							<Touchable
								aria-label={t(failures[uri] ? "uploadAgain" : "uploading")}
								disabled={!failures[uri]}
								onPress={() => void upload(uri)}
							>
								<PhotoTile uri={uri}>
									<PhotoBadge>
										{failures[uri] ? <Icon name="refresh" color="refused" /> : spinner}
									</PhotoBadge>
								</PhotoTile>
							</Touchable>
							<RemovePhotoButton number={stored.length + index + 1} onPress={() => remove(uri)} />
						</View>
					))}
					{room > 0 &&
						sources.map(({ source, icon }) => (
							<Touchable key={source} aria-label={t(source)} onPress={() => void add(source, room)}>
								<PhotoTile>
									{picker === source ? spinner : <Icon name={icon} />}
									<Text variant="label" color="primary" centred maxFontSizeMultiplier={1.4}>
										{t(source)}
									</Text>
								</PhotoTile>
							</Touchable>
						))}
				</PhotoStrip>
				{picker === "denied" && (
					<Notice
						tone="waiting"
						text={t("cameraDenied")}
						button={{ label: t("settings"), onPress: () => void Linking.openSettings() }}
					/>
				)}
			</View>
		</FieldFrame>
	);
}

const styles = StyleSheet.create({ content: { gap: 12, padding: 12, paddingTop: 16 } });
