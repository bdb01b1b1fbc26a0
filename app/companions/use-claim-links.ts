export function useClaimLinks(): void {}
