import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

interface TouchableProps extends PressableProps {
	style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: it has a role, and shows that it is pressed. */
export function Touchable({ style, ...rest }: TouchableProps) {
	return (
		<Pressable
			role="button"
			style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
			{...rest}
		/>
	);
}
