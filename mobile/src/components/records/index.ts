export { LinkSection } from "./link-section.component";
export { RecordFormScreen } from "./record-form-screen.component";
export { RecordListScreen } from "./record-list-screen.component";
export { useLeaveWith } from "./use-leave-with";
