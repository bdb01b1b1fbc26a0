import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Flag } from '@/components/flag';
import { Notice } from '@/components/ui/notice';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useCountrySearch } from '@/hooks/use-country-search';
import { useFormatters } from '@/hooks/use-formatters';
import { useOpenShop } from '@/hooks/use-open-shop';
import type { PlanInstanceResponse } from '@/lib/api';

import { IllustratedCard } from '../illustrated-card';
import { CheckHeading } from './check-heading';
import { PlanList } from './plan-list';

const MAX_VISIBLE_COUNTRIES = 8;

interface CoverageCheckProps {
  esimId: string;
  plans: PlanInstanceResponse[];
}

/** The countries in which `plans` give data, searchable when there are many. */
export function CoverageCheck({ esimId, plans }: CoverageCheckProps) {
  const { t } = useTranslation();
  const openShop = useOpenShop(esimId);
  const [query, setQuery] = useState('');
  const isoCodes = useMemo(() => [...new Set(plans.flatMap((plan) => plan.countryCodes))], [plans]);
  const matches = useCountrySearch(isoCodes, query);
  const heading = {
    title: t('install.troubleshooter.coverage.title'),
    message: t('install.troubleshooter.coverage.message'),
  };
  return (
    <>
      {isoCodes.length > MAX_VISIBLE_COUNTRIES ? (
        // Without the picture, the matches stay above the keyboard.
        <>
          <CheckHeading {...heading} />
          <SearchField
            label={t('install.troubleshooter.coverage.search')}
            value={query}
            onChangeText={setQuery}
          />
          <CountryList isoCodes={matches} />
        </>
      ) : (
        <IllustratedCard
          {...heading}
          badge={{ icon: 'location', tone: 'neutral' }}
          isoCodes={isoCodes}
        >
          <View className="items-center">
            <CountryList isoCodes={matches} />
          </View>
        </IllustratedCard>
      )}
      <Notice
        tone={matches.length === 0 ? 'warning' : 'neutral'}
        message={t(
          matches.length === 0
            ? 'install.troubleshooter.coverage.noMatch'
            : 'install.troubleshooter.coverage.elsewhere',
        )}
        action={{
          label: t('esims.actions.addDestination'),
          onPress: openShop,
        }}
      />
      <PlanList plans={plans} />
    </>
  );
}

function CountryList({ isoCodes }: { isoCodes: string[] }) {
  const { t } = useTranslation();
  const { getCountryName } = useFormatters();
  const hiddenCount = isoCodes.length - MAX_VISIBLE_COUNTRIES;
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-2">
      {isoCodes.slice(0, MAX_VISIBLE_COUNTRIES).map((isoCode) => (
        <View
          key={isoCode}
          className="max-w-full flex-row items-center gap-2 rounded-full border border-border bg-surface py-1.5 pe-3.5 ps-1.5"
        >
          <Flag isoCode={isoCode} size={24} />
          <Text variant="caption" weight="bold" className="shrink">
            {getCountryName(isoCode)}
          </Text>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="muted">
          {t('install.troubleshooter.coverage.more', { count: hiddenCount })}
        </Text>
      )}
    </View>
  );
}
