export function useReferralLinks(): void {}
