export { QrCode } from "./qr-code.component";
export { Scanner } from "./scanner.component";
