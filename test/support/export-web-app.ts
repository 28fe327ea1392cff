export { exportWebApp as default } from "./web-app";
