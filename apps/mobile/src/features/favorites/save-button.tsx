import type { Trail } from '@switchback/api';
import type { ReactNode } from 'react';
import { asMember } from '@/features/session';
import { attempt, Button } from '@/ui';
import { setFavorite, useFavorites } from './favorites';

export function SaveButton({ trail }: { trail: Trail }): ReactNode {
  const saved = useFavorites().data?.some(({ id }) => id === trail.id) ?? false;
  const toggle = (): void =>
    asMember('save this trail', (member) => attempt(setFavorite(member.id, trail, !saved)));
  return (
    <Button
      look={saved ? 'brand' : 'plain'}
      icon={saved ? 'savedOn' : 'saved'}
      label={saved ? 'Saved' : 'Save'}
      onPress={toggle}
    />
  );
}
