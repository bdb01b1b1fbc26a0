import type { Plan } from '@/lib/api';

export const MEGABYTES_PER_GIGABYTE = 1000;

export function getCentsPerGigabyte({ priceCents, dataMB }: Pick<Plan, 'priceCents' | 'dataMB'>) {
  return (priceCents * MEGABYTES_PER_GIGABYTE) / dataMB;
}

/** `SoftBank 5G · KDDI 5G` */
export function formatNetworks(networks: Plan['networks']): string {
  return networks.map(({ operator, tech }) => `${operator} ${tech}`).join(' · ');
}
