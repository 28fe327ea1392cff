export { Avatar } from "./basics/avatar.component";
export { Button, ButtonRow, IconButton } from "./basics/button.component";
export { Card, cardSurface, Divider, Inline, RowCard, Section } from "./basics/card.component";
export { Chip, type Tone } from "./basics/chip.component";
export { Figures } from "./basics/figures.component";
export { Icon, IconTile } from "./basics/icon.component";
export { Row, RowFigure } from "./basics/row.component";
export { Text } from "./basics/text.component";
export { TopTabs } from "./basics/top-tabs.component";
export { Touchable } from "./basics/touchable.component";
export { EmptyState } from "./feedback/empty-state.component";
export { showDone, showFailure } from "./feedback/flash.component";
export { Notice } from "./feedback/notice.component";
export { Pending } from "./feedback/skeleton.component";
export { createResolver } from "./forms/create-resolver";
export { FieldNote } from "./forms/field-frame.component";
export { FormProblem } from "./forms/form-problem.component";
export { ChoiceField, Picker } from "./forms/picker-field.component";
export { useSearch } from "./forms/search-field.component";
export { StepButton, Stepper } from "./forms/stepper.component";
export { MoneyField, NumberField, OutlinedInput, TextField } from "./forms/text-field.component";
export { useRecordForm } from "./forms/use-record-form";
export {
	type FieldProps,
	type Form,
	type FormStatus,
	useField,
	useRouteForm,
} from "./forms/use-route-form";
export { FormScreen } from "./screens/form-screen.component";
export { ListScreen } from "./screens/list-screen.component";
export { Screen } from "./screens/screen.component";
export { Loaded, ScrollScreen } from "./screens/scroll-screen.component";
export { ConfirmSheet, FormSheet } from "./sheets/confirm-sheet.component";
export { MenuSheet } from "./sheets/menu-sheet.component";
export { Sheet } from "./sheets/sheet.component";
export { type Stop, Trail } from "./basics/trail.component";
export { failureText } from "./feedback/failure-text";
export { MonthStepper } from "./forms/calendar.component";
export { DayField, MomentField, MonthField, TimeField } from "./forms/date-fields.component";
export { colleagues, RecordField } from "./forms/record-field.component";
export { SwitchField, SwitchRow } from "./forms/switch-row.component";
export { toggled } from "./forms/toggled";
export { PagedList } from "./screens/paged-list.component";
export { RecordSheet, type RecordSource } from "./sheets/record-sheet.component";
export { RemoveSheet } from "./sheets/remove-sheet.component";
export { TimeSheet } from "./sheets/time-sheet.component";
export { useNow } from "./use-now";
