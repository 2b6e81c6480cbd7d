import type { Tags } from '../../extract';

export type DogRule = 'banned' | 'leashed' | 'allowed' | 'unknown';

export function dogRuleOf({ dog }: Tags): DogRule {
  if (dog === undefined) return 'unknown';
  if (dog === 'no') return 'banned';
  return dog === 'leashed' ? 'leashed' : dog === 'yes' || dog === 'unleashed' ? 'allowed' : 'unknown';
}
