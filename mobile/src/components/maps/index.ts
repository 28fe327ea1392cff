export { formatCoordinates } from "./coordinates";
export { MapView } from "./map-view.component";
export { PositionField } from "./position-field.component";
export { PositionProblem } from "./position-problem.component";
export { useOwnPosition } from "./use-own-position";
