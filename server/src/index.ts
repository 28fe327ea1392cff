export { createServer, type Server } from "./create-server";
export { createOrg } from "./modules/people";
export type { Mail, Messenger } from "./platform";
export { createSecrets } from "./platform/secrets";
