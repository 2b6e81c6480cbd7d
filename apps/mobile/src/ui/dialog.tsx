import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, SCRIM, SPACE, useColours, useIsWide } from './theme';

const MAX_WIDTH = 480;

/** A sheet from the bottom on a phone, and a card in the middle on a wide screen. */
export function Dialog({
  title,
  onClose,
  footer,
  children,
}: {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const corners = wide
    ? { borderRadius: RADIUS.sheet }
    : { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          alignItems: 'center',
          justifyContent: wide ? 'center' : 'flex-end',
          paddingTop: insets.top + SPACE.xl,
          backgroundColor: SCRIM,
        }}
      >
        <Pressable
          aria-hidden
          focusable={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Column
          style={{
            ...corners,
            width: '100%',
            maxWidth: MAX_WIDTH,
            flexShrink: 1,
            paddingBottom: insets.bottom,
            marginBottom: wide ? SPACE.xl : 0,
            backgroundColor: useColours().surface,
          }}
        >
          <Row style={{ padding: SPACE.s, paddingLeft: SPACE.l }}>
            <Text kind="heading" role="heading" aria-level={2} style={{ flex: 1 }}>
              {title}
            </Text>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: SPACE.l, padding: SPACE.l, paddingTop: 0 }}
          >
            {children}
          </ScrollView>
          {footer && <Row style={{ padding: SPACE.l, paddingTop: SPACE.s }}>{footer}</Row>}
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function ConfirmDialog({
  title,
  text,
  confirm,
  onConfirm,
  onClose,
}: {
  title: string;
  text: string;
  confirm: string;
  onConfirm: () => void;
  onClose: () => void;
}): ReactNode {
  const footer = (
    <>
      <Button grow label="Keep it" onPress={onClose} />
      <Button grow look="danger" icon="remove" label={confirm} onPress={onConfirm} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} footer={footer}>
      <Text>{text}</Text>
    </Dialog>
  );
}
