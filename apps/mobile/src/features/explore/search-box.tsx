import type { Place, PlaceKind, Position } from '@switchback/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Keyboard, ScrollView, TextInput, useWindowDimensions } from 'react-native';
import { queryClient } from '@/features/server';
import { openTrail } from '@/features/trail';
import {
  attempt,
  Column,
  FLOATING,
  Icon,
  IconButton,
  type IconName,
  RADIUS,
  Row,
  SPACE,
  TARGET,
  Text,
  Touchable,
  TYPE,
  useColours,
} from '@/ui';
import { geocoder } from './geocoder';
import { useTrailSearch } from './trail-search';

const PLACE_ICONS: Partial<Record<PlaceKind, IconName>> = {
  summit: 'summit',
  hut: 'hut',
  lake: 'lake',
  park: 'park',
};
const SUGGESTED_TRAILS = 4;
const BOX_HEIGHT = 48;

function Suggestion({
  icon,
  name,
  detail,
  onPress,
}: {
  icon: IconName;
  name: string;
  detail: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Row gap="m" style={{ minHeight: TARGET.normal + SPACE.s, paddingHorizontal: SPACE.l }}>
        <Icon name={icon} colour="brand" />
        <Column grow>
          <Text kind="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text kind="caption" colour="inkMuted" numberOfLines={1}>
            {detail}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

/** One box for places and trails, with suggestions as one types. */
export function SearchBox({
  near,
  onPlace,
}: {
  near: Position | undefined;
  onPlace: (place: Place) => void;
}): ReactNode {
  const colours = useColours();
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  const [typing, setTyping] = useState(false);
  const q = text.trim();
  const open = typing && q.length > 0;
  const placeQuery = { queryKey: ['places', q], queryFn: () => geocoder.search(q, near) };
  const places = useQuery({ ...placeQuery, enabled: open, placeholderData: keepPreviousData });
  const trails = useTrailSearch(
    { q, sort: 'best' },
    { limit: SUGGESTED_TRAILS, enabled: open },
  ).data?.trails.slice(0, SUGGESTED_TRAILS);

  // A shadow alone does not show on a dark ground.
  const raised = { ...FLOATING, borderWidth: 1, borderColor: colours.line };
  const settle = (shown: string): void => {
    setText(shown);
    setTyping(false);
    Keyboard.dismiss();
  };
  const choose = (place: Place | undefined): void => {
    if (!place) return;
    settle(place.name);
    onPlace(place);
  };
  return (
    <Column style={{ marginHorizontal: SPACE.l, zIndex: 2 }}>
      <Row
        style={{
          ...raised,
          gap: 0,
          height: BOX_HEIGHT,
          borderRadius: RADIUS.pill,
          backgroundColor: colours.surface,
        }}
      >
        <Column style={{ position: 'absolute', left: SPACE.l, pointerEvents: 'none' }}>
          <Icon name="search" colour="brand" />
        </Column>
        <TextInput
          aria-label="Search places and trails"
          placeholder="Search places and trails"
          placeholderTextColor={colours.inkMuted}
          value={text}
          maxLength={100}
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={(typed) => {
            setText(typed);
            setTyping(true);
          }}
          onSubmitEditing={() => q && attempt(queryClient.query(placeQuery).then(([best]) => choose(best)))}
          style={{
            ...TYPE.body,
            flex: 1,
            minWidth: 0,
            height: BOX_HEIGHT,
            paddingHorizontal: BOX_HEIGHT,
            borderRadius: RADIUS.pill,
            color: colours.ink,
          }}
        />
        {text !== '' && (
          <Column style={{ position: 'absolute', right: SPACE.xs }}>
            <IconButton icon="close" label="Clear the search" onPress={() => settle('')} />
          </Column>
        )}
      </Row>
      {open && !places.isPending && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{
            ...raised,
            position: 'absolute',
            top: BOX_HEIGHT + SPACE.s,
            left: 0,
            right: 0,
            maxHeight: height / 2,
            borderRadius: RADIUS.control,
            backgroundColor: colours.surface,
          }}
          contentContainerStyle={{ paddingVertical: SPACE.s }}
        >
          {places.data?.map((place) => (
            <Suggestion
              key={place.id}
              icon={PLACE_ICONS[place.kind] ?? 'place'}
              name={place.name}
              detail={[place.kind.replace(/^./, (letter) => letter.toUpperCase()), place.areaName]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => choose(place)}
            />
          ))}
          {!places.data?.length && (
            <Text role="status" colour="inkMuted" style={{ padding: SPACE.l }}>
              {places.error?.message ?? 'No places found'}
            </Text>
          )}
          {trails?.map((trail) => (
            <Suggestion
              key={trail.id}
              icon="trail"
              name={trail.name}
              detail={['Trail', trail.areaName].filter(Boolean).join(' · ')}
              onPress={() => {
                settle('');
                openTrail(trail.id);
              }}
            />
          ))}
        </ScrollView>
      )}
    </Column>
  );
}
