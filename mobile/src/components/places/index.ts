export { BuildingField } from "./building-field.component";
export { PickOrTypeSheet } from "./pick-or-type-sheet.component";
export { PlaceField } from "./place-field.component";
export { placeIcons } from "./place-icons";
