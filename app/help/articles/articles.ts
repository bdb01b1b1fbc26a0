import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/icon';
import type helpText from '@/locales/en/help.json';

type ArticleId = keyof typeof helpText.articles;

export type Topic = keyof typeof helpText.topics;

/** The route of an interactive guide. */
export type Tool = keyof typeof helpText.tools;

interface ArticleDefinition {
  topic: Topic;
  icon: IconName;
  tool?: Tool;
}

export interface Article extends ArticleDefinition {
  id: string;
  title: string;
  summary: string;
  /** Other words that people search for. Never shown. */
  keywords: string;
  sections: Record<string, { heading: string; text: string }>;
}

export const TOPICS: Topic[] = ['basics', 'setup', 'data', 'payments', 'account'];

const DEFINITIONS: Record<ArticleId, ArticleDefinition> = {
  howItWorks: { topic: 'basics', icon: 'compass' },
  phones: { topic: 'basics', icon: 'phone-portrait', tool: 'Compatibility' },
  coverage: { topic: 'basics', icon: 'earth' },
  ownNumber: { topic: 'basics', icon: 'call' },
  install: { topic: 'setup', icon: 'qr-code', tool: 'Compatibility' },
  arrival: { topic: 'setup', icon: 'airplane', tool: 'Troubleshooter' },
  noConnection: { topic: 'setup', icon: 'cellular', tool: 'Troubleshooter' },
  newPhone: { topic: 'setup', icon: 'swap-horizontal' },
  validity: { topic: 'data', icon: 'calendar' },
  usage: { topic: 'data', icon: 'speedometer' },
  hotspot: { topic: 'data', icon: 'wifi' },
  prices: { topic: 'payments', icon: 'card' },
  refunds: { topic: 'payments', icon: 'arrow-undo' },
  referrals: { topic: 'payments', icon: 'gift' },
  companions: { topic: 'account', icon: 'people' },
  account: { topic: 'account', icon: 'person' },
};

/** Returns every article in the language of `t`, in reading order. */
export function listArticles(t: TFunction): Article[] {
  const texts = t('help.articles', { returnObjects: true });
  const ids = Object.keys(DEFINITIONS) as ArticleId[];
  return ids.map((id) => ({ id, ...DEFINITIONS[id], ...texts[id] }));
}
