export { BuildingField } from "./building-field.component";
export { PlaceField } from "./place-field.component";
export { placeIcons } from "./place-icons";
