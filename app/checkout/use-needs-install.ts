import { useEsims } from '@/hooks/use-esims';

/** False when a plan for the buyer (no `assigneeId`) can go onto an eSIM that they have installed. */
export function useNeedsInstall(assigneeId: string | null | undefined): boolean {
  const esims = useEsims().data?.items ?? [];
  return (
    Boolean(assigneeId) || !esims.some(({ companion, installedAt }) => !companion && installedAt)
  );
}
