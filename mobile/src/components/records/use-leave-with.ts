import { useNavigation } from "@react-navigation/native";

import { showDone } from "../feedback/flash.component";

/** Ends a form: says what was done, and goes back to where the person came from. */
export function useLeaveWith(): (doneText: string) => void {
	const navigation = useNavigation();
	return (doneText) => {
		showDone(doneText);
		navigation.goBack();
	};
}
