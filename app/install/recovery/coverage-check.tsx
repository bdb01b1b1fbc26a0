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
  const { getCountryName } = useFormatters();
  const [query, setQuery] = useState('');
  const isoCodes = useMemo(() => [...new Set(plans.flatMap((plan) => plan.countryCodes))], [plans]);
  const matches = useCountrySearch(isoCodes, query);
  const hiddenCount = matches.length - MAX_VISIBLE_COUNTRIES;
  return (
    <>
      {isoCodes.length > MAX_VISIBLE_COUNTRIES && (
        <SearchField
          label={t('install.troubleshooter.coverage.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        {matches.slice(0, MAX_VISIBLE_COUNTRIES).map((isoCode) => (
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
