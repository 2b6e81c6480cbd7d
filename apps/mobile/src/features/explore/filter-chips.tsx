import { type ReactNode, useState } from 'react';
import { ACTIVITY_NAMES, DIFFICULTY_NAMES, FLAG_NAMES, ROUTE_TYPE_NAMES } from '@/features/trail';
import { Chip, ChipStrip } from '@/ui';
import { FilterDialog } from './filter-dialog';
import { countFilters, setSearchParams, toggled } from './search-params';
import type { Search } from './trail-search';

/** The button for all filters, and the most used ones beside it. */
export function FilterChips({ search, floating }: { search: Search; floating: boolean }): ReactNode {
  const [open, setOpen] = useState(false);
  const count = countFilters(search);
  const chip = <Name extends 'activity' | 'difficulty' | 'routeType' | 'flags'>(
    name: Name,
    value: NonNullable<Search[Name]>[number],
    label: string,
  ): ReactNode => {
    const values: string[] | undefined = search[name];
    return (
      <Chip
        floating={floating}
        label={label}
        on={values?.includes(value) ?? false}
        onPress={() => setSearchParams({ [name]: toggled(values, value) })}
      />
    );
  };
  return (
    <>
      <ChipStrip>
        <Chip
          floating={floating}
          role="button"
          icon="filters"
          label={count > 0 ? `Filters · ${count}` : 'Filters'}
          on={count > 0}
          onPress={() => setOpen(true)}
        />
        {chip('activity', 'hike', ACTIVITY_NAMES.hike)}
        {chip('activity', 'bike', ACTIVITY_NAMES.bike)}
        {chip('difficulty', 'easy', DIFFICULTY_NAMES.easy)}
        {chip('routeType', 'loop', ROUTE_TYPE_NAMES.loop)}
        {floating && chip('flags', 'kid', FLAG_NAMES.kid)}
        {floating && chip('flags', 'dog', FLAG_NAMES.dog)}
      </ChipStrip>
      {open && <FilterDialog search={search} onClose={() => setOpen(false)} />}
    </>
  );
}
