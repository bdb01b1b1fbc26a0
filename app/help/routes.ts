import type { RouteDefinition } from '@/lib/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Help: undefined;
      HelpArticle: { articleId: string };
      ContactSupport: { orderId?: string; iccid?: string } | undefined;
    }
  }
}

export const helpRoutes: RouteDefinition[] = [];
