export { PhotoField } from "./photo-field.component";
export { PhotoStrip } from "./photo-strip.component";
export { PhotoViewer } from "./photo-viewer.component";
export { Thumbnail } from "./thumbnail.component";
