export function usePaymentResume(): void {}
