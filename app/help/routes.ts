import type { RouteDefinition } from '@/lib/navigation';

import { ArticleScreen } from './articles/article-screen';
import { HelpScreen } from './articles/help-screen';
import { ContactScreen } from './support/contact-screen';
import { MessageScreen } from './support/message-screen';
import type { SupportSubject } from './support/support-draft';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Help: undefined;
      HelpArticle: { articleId: string };
      ContactSupport: SupportSubject | undefined;
      SupportMessage: SupportSubject | undefined;
    }
  }
}

export const helpRoutes: RouteDefinition[] = [
  { name: 'Help', component: HelpScreen, path: 'help', isPublic: true },
  { name: 'HelpArticle', component: ArticleScreen, path: 'help/:articleId', isPublic: true },
  { name: 'ContactSupport', component: ContactScreen, path: 'support', isPublic: true },
  { name: 'SupportMessage', component: MessageScreen, path: 'support/message', isPublic: true },
];
