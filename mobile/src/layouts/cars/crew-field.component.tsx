import type { DispatchObstacle } from "@purser/contract";
import { t } from "i18next";
import type { FieldValues } from "react-hook-form";

import type { IconName } from "../../app/app-icons-pack";
import {
	Chip,
	type FieldProps,
	Inline,
	PagedList,
	Picker,
	Row,
	Sheet,
	Text,
	useField,
	useSearch,
} from "../../components";
import { joinParts } from "../../locales/format";
import { formatSpan } from "../../locales/format-schedule";
import type { Query } from "../../store/queries";

interface Choices {
	label: string;
	icon: IconName;
	options: readonly {
		id: string;
		name: string;
		about?: string;
		obstacle: DispatchObstacle | null;
	}[];
	/** What the options came from, for pulling to refresh. */
	query: Query<unknown>;
	empty: { title: string; text: string };
}

interface CrewSheetProps extends Choices {
	chosenId: unknown;
	onPick: (id: string) => void;
	onClose: () => void;
}

function CrewSheet({ label, icon, options, query, empty, ...sheet }: CrewSheetProps) {
	const search = useSearch(t("search"));
	const matching = options.filter(({ name, about }) =>
		joinParts(name, about).toLowerCase().includes(search.q.toLowerCase()),
	);
	const pick = (id: string) => {
		sheet.onPick(id);
		sheet.onClose();
	};

	function renderOption({ id, name, about, obstacle }: Choices["options"][number]) {
		const row = { icon, title: name, subtitle: about };
		if (!obstacle) return <Row {...row} checked={id === sheet.chosenId} onPress={() => pick(id)} />;
		const detail =
			obstacle.reason === "busy"
				? joinParts(obstacle.number, formatSpan(obstacle.from, obstacle.to))
				: about;
		const subtitle = (
			<>
				{!!detail && <Text variant="caption">{detail}</Text>}
				<Inline>
					<Chip tone="waiting" label={t(`cars:assign.obstacle.${obstacle.reason}`)} />
				</Inline>
			</>
		);
		return <Row {...row} subtitle={subtitle} />;
	}

	return (
		<Sheet title={label} tall onClose={sheet.onClose}>
			<PagedList
				list={{ ...query, data: matching, loadMore: undefined }}
				search={search}
				empty={{ icon, ...empty }}
				renderItem={renderOption}
			/>
		</Sheet>
	);
}

/** A vehicle or a driver. Those that can't take the ride are listed too, each with the reason. */
export function CrewField<Values extends FieldValues>(props: FieldProps<Values> & Choices) {
	const { label, icon, options } = props;
	const { value, onChange, error } = useField(props);
	const chosen = options.find(({ id }) => id === value);
	const free = options.filter(({ obstacle }) => !obstacle).length;
	return (
		<Picker
			label={label}
			icon={icon}
			shown={chosen?.name}
			error={chosen?.obstacle ? t(`cars:assign.obstacle.${chosen.obstacle.reason}`) : error}
			hint={t("cars:assign.free", { free, all: options.length })}
		>
			{(close) => <CrewSheet {...props} chosenId={value} onPick={onChange} onClose={close} />}
		</Picker>
	);
}
