export { PayButton } from "./pay-button.component";
export { useMoney } from "./use-money";
