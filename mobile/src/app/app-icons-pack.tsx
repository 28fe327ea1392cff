import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { IconPack, IconProvider } from "@ui-kitten/components";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface GlyphProps {
	size: number;
	color: string;
}

const glyph = (name: IconName): IconProvider<GlyphProps> => ({
	toReactElement: (props) => <MaterialCommunityIcons name={name} aria-hidden {...props} />,
});

export const appIconsPack: IconPack<GlyphProps> = {
	name: "material-community",
	icons: new Proxy({}, { get: (_icons, name) => glyph(name as IconName) }),
};
