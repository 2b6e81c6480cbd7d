import type { Measure } from '@switchback/core';
import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';

/** A number with its unit and caption. An unknown one says so. */
export function Figure({
  label,
  measure,
  live,
}: {
  label: string;
  measure: Measure | null;
  live?: boolean;
}): ReactNode {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${measure ? `${measure.value} ${measure.unit}`.trim() : 'unknown'}`}
      style={live ? { flex: 1 } : { flexGrow: 1 }}
    >
      <Text
        kind={live ? 'live' : 'heading'}
        colour={measure ? 'ink' : 'inkMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {measure?.value ?? (live ? '–' : 'Unknown')}
        {measure?.unit ? <Text colour="inkMuted"> {measure.unit}</Text> : null}
      </Text>
      <Text kind="caption" colour="inkMuted">
        {label}
      </Text>
    </Column>
  );
}
