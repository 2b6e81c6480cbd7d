import type { ReactNode } from 'react';
import { Column, RADIUS, SPACE, Touchable, useColours } from '@/ui';

export const ROW_PICTURE = { width: 96, borderRadius: RADIUS.picture };

interface PictureRowProps {
  picture: ReactNode;
  onPress: () => void;
  onHover?: ((hovering: boolean) => void) | undefined;
  children: ReactNode;
}

/** A row of a list of trails or activities. */
export function PictureRow({ picture, onPress, onHover, children }: PictureRowProps): ReactNode {
  const { line } = useColours();
  return (
    <Touchable
      role="link"
      onPress={onPress}
      onHoverIn={() => onHover?.(true)}
      onHoverOut={() => onHover?.(false)}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.m,
        marginHorizontal: SPACE.l,
        paddingVertical: SPACE.m,
        borderTopWidth: 1,
        borderColor: line,
      }}
    >
      {picture}
      <Column grow style={{ gap: 2 }}>
        {children}
      </Column>
    </Touchable>
  );
}
