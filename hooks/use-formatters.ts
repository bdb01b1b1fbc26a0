import { createContext, use } from 'react';

import type { Formatters } from '@/lib/formatters';

export const FormattersContext = createContext<Formatters | null>(null);

/** Returns the formatters for money, data, dates and names in the app's language. */
export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) {
    throw new Error('useFormatters must be called inside <App>.');
  }
  return formatters;
}
