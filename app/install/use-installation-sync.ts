export function useInstallationSync(): void {}
